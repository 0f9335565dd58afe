export const MARKUP = `"'><img src=x onerror=alert(1)>&lt;`;

/** Every name, title and caption in the estate ends in markup, which must stay text. */
export const marked = (text) => `${text} ${MARKUP}`;
