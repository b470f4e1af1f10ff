export { useBrowserBack } from './browserControls';
export { DesignProvider } from './DesignProvider';
export { useDesign } from './theme';
export { column, radius, shadow, size, space } from './tokens/metrics';
export { MOST_BAR_SCALE } from './tokens/typography';

export { Avatar } from './components/Avatar';
export { ActionSquare, Button, GlyphButton } from './components/Button';
export { Card, Section } from './components/Card';
export { CellField } from './components/CellField';
export { Chip, ChipGroup } from './components/Chip';
export { Field } from './components/Field';
export { StatTile } from './components/Figures';
export {
  FormCellField,
  FormChoiceField,
  FormDayField,
  FormInputField,
  FormOptionField,
} from './components/FormFields';
export { GradientHero } from './components/GradientHero';
export { Icon, IconTile, RadioMark } from './components/Icon';
export { Row, Stack } from './components/Layout';
export { Notice } from './components/Notice';
export { OptionSheet } from './components/OptionSheet';
export { Dialog, Overlay } from './components/Overlay';
export { DayField, OptionField } from './components/PickerFields';
export { Pill } from './components/Pill';
export { EmptyView, QueryView } from './components/QueryView';
export { DetailRow, MenuRow } from './components/Rows';
export { Screen } from './components/Screen';
export { SearchBox } from './components/SearchBox';
export { Segmented } from './components/Segmented';
export { QuestionSheet, Sheet } from './components/Sheet';
export { SwipeShortcuts } from './components/SwipeShortcuts';
export { MostTextScale, Text } from './components/Text';
export { InputField } from './components/InputField';
export { TimelineItem } from './components/TimelineItem';
export { hideBriefToast, hideToast, showToast } from './components/Toast';
export { Touchable } from './components/Touchable';
