export type ArchiveTabRoutes = {
  Backups: undefined;
  Received: undefined;
};

export type ArchiveFlowRoutes = {
  ReceivedPackage: { packageId: string };
  Merge: {
    /** The incoming contacts, as `writeBookDocument` stored them. Their photos are stored too. */
    documentPath: string;
    /** Where they come from, in the user's words. */
    sourceDescription: string;
    /** Defaults to the local book. */
    targetBookId?: string;
  };
};
