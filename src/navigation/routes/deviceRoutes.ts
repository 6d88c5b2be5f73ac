export type DeviceFlowRoutes = {
  /** Sets the book as local. For the local book, it writes the changes that are not on the phone yet. */
  DeviceWrite: { bookId: string };
};
