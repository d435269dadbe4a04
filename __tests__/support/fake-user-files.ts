export function createFakeUserFiles() {
  return { shareFile: jest.fn(async () => {}) }
}
