export function formatItemCount(items) {
  return items.length === 0 ? 'None' : String(items.length);
}
