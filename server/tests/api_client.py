"""A device's view of the API, on top of Flask's test client."""

from dataclasses import dataclass, replace

from flask import Flask


@dataclass(frozen=True)
class ApiClient:
    app: Flask
    sync_key: str
    parent_token: str | None = None

    @classmethod
    def create_workspace(cls, app):
        credentials = app.test_client().post("/workspaces").json
        return cls(app, credentials["syncKey"], credentials["parentToken"])

    @property
    def headers(self):
        token_header = {"X-Parent-Token": self.parent_token} if self.parent_token else {}
        return {"Authorization": f"Bearer {self.sync_key}", **token_header}

    def with_token(self, parent_token):
        return replace(self, parent_token=parent_token)

    def send_request(self, method, path, headers=None, **options):
        headers = self.headers | (headers or {})
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    def push(self, *records, last_acknowledged_at=None):
        body = {"records": records, "lastAcknowledgedAt": last_acknowledged_at}
        return self.send_request("POST", "/sync/push", json=body)

    def pull(self, since=None):
        return self.send_request("GET", "/sync/pull", query_string={"since": since})

    def pull_records(self, since=None):
        """Return the records of every page after since."""
        page = self.pull(since).json
        return page["records"] + (self.pull_records(page["cursor"]) if page["hasMore"] else [])

    def get_cursor(self):
        return self.pull().json["cursor"]

    def request_token(self, pin):
        return self.send_request("POST", "/parent-tokens", json={"pin": pin})

    def delete_workspace(self):
        return self.send_request("DELETE", "/workspace")
