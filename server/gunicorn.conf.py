"""Gunicorn reads this file when it starts in this directory."""

wsgi_app = "flipsign_server:create_app()"
worker_class = "gthread"
threads = 4
# The socket has one fixed path per user, so two servers on a host would contend for it.
control_socket_disable = True
