export function createDevMediaServices() {
  return {};
}
