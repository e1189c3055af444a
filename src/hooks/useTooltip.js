/** Touch screens have no pointer to hover with, so there is no ref to attach. */
export default function useTooltip() {
  return undefined;
}
