import { html } from '@/locales/html';

// Photos are inline blocks, which no print engine cuts in two as some do the cells of a grid.
export const STYLES = html`<style>
  @page {
    size: A4;
    margin: 14mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: #6b7280;
    }
  }
  body {
    margin: 0;
    font:
      10pt/1.4 -apple-system,
      Roboto,
      'Segoe UI',
      Arial,
      sans-serif;
    color: #111827;
    overflow-wrap: anywhere;
    orphans: 1;
    widows: 1;
  }
  header {
    padding-bottom: 10pt;
    border-bottom: 2pt solid #2563eb;
  }
  header b {
    color: #2563eb;
  }
  h1 {
    margin: 4pt 0 0;
    font-size: 22pt;
    line-height: 1.2;
  }
  h2 {
    margin: 18pt 0 4pt;
    font-size: 13pt;
    break-after: avoid;
  }
  figcaption b {
    margin-right: 4pt;
  }
  figcaption {
    font-size: 9pt;
  }
  p {
    margin: 0;
  }
  small {
    display: block;
    font-size: 8.5pt;
    color: #4b5563;
  }
  h2 + small {
    break-after: avoid;
  }
  code {
    display: block;
    font:
      6pt/1.2 Menlo,
      'Courier New',
      monospace;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 0;
    border-bottom: 0.5pt solid #d1d5db;
    text-align: left;
    vertical-align: top;
  }
  th {
    width: 30%;
    padding-right: 10pt;
    font-weight: normal;
    color: #4b5563;
  }
  ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  figure {
    display: inline-block;
    width: 48%;
    margin: 10pt 1% 0 0;
    vertical-align: top;
    break-inside: avoid;
  }
  img {
    display: block;
    box-sizing: border-box;
    width: 100%;
    height: 60mm;
    margin-bottom: 3pt;
    border: 0.5pt solid #d1d5db;
    object-fit: contain;
  }
  header small {
    margin-top: 6pt;
  }
  .warning {
    margin: 10pt 0 4pt;
    padding: 6pt 8pt;
    border: 1pt solid #b45309;
    color: #92400e;
  }
  .addendum {
    break-before: page;
  }
</style>`;
