/** Leaves only Home under the record, so that Back cannot return to its draft. */
export const showSignedRecord = (navigation, id, just) =>
  navigation.reset({
    index: 1,
    routes: [{ name: "Home" }, { name: "Record", params: { id, just } }],
  });
