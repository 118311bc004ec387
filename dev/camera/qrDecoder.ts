// STUB
export function prepareQrDecoder(): void {}
