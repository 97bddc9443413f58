import { html } from '@domkrat/core/common/html';

export const CONTROL_PAGE_STYLES = html`<style>
  body {
    max-width: 1280px;
    margin: 24px auto;
    padding: 0 24px;
    font:
      14px/1.5 system-ui,
      sans-serif;
    color: #1a1f23;
    background: #f5f6f7;
  }
  main {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(560px, 100%), 1fr));
    align-items: start;
    gap: 16px;
    margin: 16px 0;
  }
  section {
    padding: 20px 24px;
    border: 1px solid #dde3e6;
    border-radius: 16px;
    background: white;
    overflow-x: auto;
  }
  h1,
  h2 {
    margin: 0;
    color: #03444a;
  }
  h3 {
    margin: 16px 0 8px;
    padding-top: 12px;
    border-top: 1px solid #dde3e6;
  }
  p {
    margin: 8px 0;
    color: #5f6b73;
  }
  ul {
    max-height: 280px;
    margin: 0;
    padding-left: 18px;
    overflow-y: auto;
  }
  td {
    padding: 2px 14px 2px 0;
    font-size: 13px;
  }
  input,
  select,
  button {
    max-width: 100%;
    padding: 4px 10px;
    border: 1px solid #dde3e6;
    border-radius: 8px;
    font: inherit;
    background: white;
  }
  button {
    color: #03444a;
    background: #eaf6f7;
    cursor: pointer;
  }
  summary {
    cursor: pointer;
  }
</style>`;
