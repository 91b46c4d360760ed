export function createApiClient(baseUrl) {
  return { baseUrl };
}
