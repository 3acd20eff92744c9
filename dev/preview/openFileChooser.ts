/** The preview's equivalent of the system file picker. Resolves with null for a cancel. */
export async function openFileChooser(): Promise<Uint8Array<ArrayBuffer> | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}
