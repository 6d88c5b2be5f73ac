export type OrganizeTabRoutes = {
  Groups: { bookId: string };
  GroupDetail: { groupId: string };
  AdvancedSearch: { bookId: string };
  Duplicates: { bookId: string };
  Trash: undefined;
};

export type OrganizeFlowRoutes = {
  /** Starts at the cluster that holds `contactId`. */
  MergeDuplicates: { bookId: string; contactId: string };
  /** Merges hand-picked contacts. The screen itself explains when there are too few or too many. */
  MergeSelection: { bookId: string; contactIds: string[] };
};
