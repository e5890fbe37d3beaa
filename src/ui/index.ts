export type { Format } from '../i18n/format';
export { Avatar } from './Avatar';
export { Banner } from './Banner';
export { Bubble, CardBubble, DaySeparator } from './Bubble';
export { Button, Fab, IconButton } from './Button';
export { Card } from './Card';
export { Chip, ChipGroup, FilterBar, StatusChip } from './Chip';
export { DateField, TimeField } from './DateField';
export { useDialogs } from './dialogs';
export { FieldError, SelectField } from './Field';
export { haptics } from './haptics';
export { goBack, type HeaderAction } from './Header';
export { Icon, IconTile } from './Icon';
export { IconLine } from './IconLine';
export type { IconName } from './icons';
export { Column, Divider, Row } from './layout';
export { ListRow, MIN_LIST_ROW_HEIGHT, SectionHeader } from './ListRow';
export { MenuGroup, MenuItem } from './Menu';
export { FormScreen, Screen } from './Screen';
export { SearchBar } from './SearchBar';
export { SegmentedControl } from './SegmentedControl';
export { Sheet, SheetTiles } from './Sheet';
export { Spinner } from './Spinner';
export { EmptyState, ErrorState, Skeleton, SkeletonList } from './states';
export { TabBar } from './TabBar';
export { Text } from './Text';
export { FormTextField, TextField } from './TextField';
export { ColorSchemeProvider, createStyles, useColors } from './theme';
export { showToast } from './toast';
export { Checkbox, Switch, SwitchRow } from './toggles';
export {
  FAB_CLEARANCE,
  getToneColors,
  radii,
  shadows,
  spacing,
  TOUCH_TARGET,
  typography,
  type ColorName,
  type Tone,
} from './tokens';
export { Touchable } from './Touchable';
export { UiProvider } from './UiProvider';
export { DRAW_DISTANCE, useDrawDistance } from './useDrawDistance';
export { useFormat, useNow, useToday } from './useFormat';
export { useHardwareBack } from './useHardwareBack';
export { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
export { UnsavedInputContext, useUnsavedInput } from './useUnsavedInput';
