const OWN_CHILD = { caller: 'parent', createInput: ({ ownChild }) => ({ childId: ownChild.id }) };

export default { listJournalStories: OWN_CHILD, listJournalPhotos: OWN_CHILD, listJournalDays: OWN_CHILD };
