/** Resolves with the update time of every document by path, so that any write changes the result. */
export const readDocumentVersions = async (database) => {
  const collections = await database.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.select().get()));
  return Object.fromEntries(
    results.flatMap(({ docs }) =>
      docs.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
    ),
  );
};
