/** Android reads the margins of a PDF from `@page`, and iOS from the converter's options. */
export const PAGE_MARGIN_MM = 12;
export const LEFT_PAGE_MARGIN_MM = 18;
