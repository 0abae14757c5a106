/** Few desktop browsers have a share sheet, so the text is saved as a file. */
export async function shareText(title: string, message: string): Promise<void> {
  const link = document.createElement("a");
  link.download = `${title}.txt`;
  link.href = URL.createObjectURL(new Blob([message], { type: "text/plain" }));
  link.click();
  URL.revokeObjectURL(link.href);
}
