export async function shareText(message) {
  await navigator.clipboard.writeText(message);
  return { isCopied: true };
}
