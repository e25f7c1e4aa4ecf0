/** The width of the browser's column, which public/index.html sets. */
export const WIDEST_PAGE = 480;
