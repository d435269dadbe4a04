export function createFakeUserFiles() {
  return {
    shareFile: jest.fn(async () => {}),
    pickFile: jest.fn(async () => null),
  }
}
