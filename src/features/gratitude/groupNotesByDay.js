/** Returns `{ date, ownNote, partnerNote }` for each day that has a note, latest day first. */
export function groupNotesByDay(notes, userId) {
  const daysByDate = new Map();
  for (const note of notes) {
    const fieldName = note.userId === userId ? 'ownNote' : 'partnerNote';
    daysByDate.set(note.date, { ...daysByDate.get(note.date), date: note.date, [fieldName]: note });
  }
  return [...daysByDate.values()].sort((first, second) => (first.date < second.date ? 1 : -1));
}
