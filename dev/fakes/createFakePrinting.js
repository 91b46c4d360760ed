/** `printedDocuments` lists the HTML of each print job. */
export function createFakePrinting() {
  const printedDocuments = [];

  return {
    printedDocuments,
    async printHtml(html) {
      printedDocuments.push(html);
    },
  };
}
