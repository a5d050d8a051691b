export const TAB_BAR_HEIGHT = 64;

/** Gap between the tab bar and the safe area's bottom edge. */
export const TAB_BAR_MARGIN = 8;

/** How far the selected tab's round button rises above the bar. */
export const TAB_BUTTON_RISE = 20;

/** Height above the safe area that the floating tab bar covers. */
export const TAB_BAR_CLEARANCE = TAB_BAR_MARGIN + TAB_BAR_HEIGHT + TAB_BUTTON_RISE;
