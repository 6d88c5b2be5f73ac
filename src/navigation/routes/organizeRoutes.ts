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
};
