import { fileLinkHolder } from "#modules/files/service";
import { html, page } from "#platform/page";

const HEAD = html`<link rel="stylesheet" href="/assets/viewer.css" />
  <script type="module" src="/assets/viewer.js"></script>`;

const routes = [
  {
    method: "GET",
    url: "/links/:token/view",
    summary: "Show a file by its signed link",
    access: fileLinkHolder,
    response: "text/html",
    handler({ ctx, file, params }) {
      const source = `/links/${params.token}`;
      const body =
        file.mime === "application/pdf"
          ? html`<div id="pages" data-source="${source}"><p role="status">Opening…</p></div>`
          : html`<img src="${source}" alt="${file.name}" />`;
      return page(ctx, { title: file.name, head: HEAD, body });
    },
  },
];

export default { routes };
