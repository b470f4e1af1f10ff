export const PossibleDuplicateCard = () => null;
