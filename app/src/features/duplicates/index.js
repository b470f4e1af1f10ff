export { announceMerge } from './announce';
export { DuplicateSheet } from './components/DuplicateSheet';
export { MergeNews } from './components/MergeNews';
export { MergeWithButton } from './components/MergeWithButton';
export { PossibleDuplicateCard } from './components/PossibleDuplicateCard';
export { UndoMergeButton } from './components/UndoMergeButton';
export { useMergedAway } from './hooks';
