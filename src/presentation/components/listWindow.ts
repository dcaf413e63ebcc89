/** Draws about half a screenful either side of what is showing, however long the list is. */
export const LIST_WINDOW = {
  initialNumToRender: 10,
  maxToRenderPerBatch: 4,
  windowSize: 2,
  strictMode: true,
};

export const byId = ({ id }: { id: string }): string => id;
