export function createMemoryFiles() {
  return {};
}
