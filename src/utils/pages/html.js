export function escapeHtml(text) {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** @param {string[][]} rows The HTML of each cell. */
export function renderTable(rows) {
  const renderRow = (cells) => `<tr>${cells.map((html) => `<td>${html}</td>`).join('')}</tr>`;
  return `<table>${rows.map(renderRow).join('')}</table>`;
}
