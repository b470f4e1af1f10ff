export { DuplicateSheet } from './components/DuplicateSheet';
export { PossibleDuplicateCard } from './components/PossibleDuplicateCard';
