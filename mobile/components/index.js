export { default as Column } from './basics/Column';
export { default as Icon } from './basics/Icon';
export { default as LinkedText } from './basics/LinkedText';
export { default as Mark } from './basics/Mark';
export { default as Row } from './basics/Row';
export { default as Spinner } from './basics/Spinner';
export { default as Tap } from './basics/Tap';
export { default as Text } from './basics/Text';
export { default as useIsNarrow, useIsCrowded, useTextWidth } from './basics/useIsNarrow';
export { default as useSize } from './basics/useSize';
export { default as Sparkline } from './charts/Sparkline';
export { default as TrendGraph } from './charts/TrendGraph';
export { default as ActionButton } from './controls/ActionButton';
export { default as Chip } from './controls/Chip';
export { default as Chips } from './controls/Chips';
export { default as Dropdown } from './controls/Dropdown';
export { default as IconButton } from './controls/IconButton';
export { default as Link } from './controls/Link';
export { default as QuickSegments } from './controls/QuickSegments';
export { default as Segments } from './controls/Segments';
export { default as SwipePages } from './controls/SwipePages';
export { default as useAnswerFirst } from './controls/useAnswerFirst';
export { default as ChoiceField } from './forms/ChoiceField';
export { default as DateField } from './forms/DateField';
export { default as DurationField } from './forms/DurationField';
export { default as Field } from './forms/Field';
export { default as FieldBox } from './forms/FieldBox';
export { default as FieldPair } from './forms/FieldPair';
export { default as memoField } from './forms/memoField';
export { default as PickerBox } from './forms/PickerBox';
export { default as SearchBox } from './forms/SearchBox';
export { default as SelectField } from './forms/SelectField';
export { default as SubmitButton } from './forms/SubmitButton';
export { default as TextBox } from './forms/TextBox';
export { default as TextField } from './forms/TextField';
export { default as TimeZoneField } from './forms/TimeZoneField';
export { default as Avatar } from './marks/Avatar';
export { default as Faces } from './marks/Faces';
export { default as FigureTiles } from './marks/FigureTiles';
export { default as IconTile } from './marks/IconTile';
export { default as Meter } from './marks/Meter';
export { default as StatusPill } from './marks/StatusPill';
export { default as MessageLayer } from './overlays/MessageLayer';
export { default as Sheet } from './overlays/SheetOnDemand';
export { default as AfterFirstFrame } from './states/AfterFirstFrame';
export { default as BelowTheFold } from './states/BelowTheFold';
export { default as CrashGuard } from './states/CrashGuard';
export { default as Empty } from './states/Empty';
export { isGone, default as Loaded } from './states/Loaded';
export { default as Skeleton } from './states/Skeleton';
export { default as AppBar } from './surfaces/AppBar';
export { default as Callout } from './surfaces/Callout';
export { default as Card } from './surfaces/Card';
export { default as Heading } from './surfaces/Heading';
export { default as HeroCard } from './surfaces/HeroCard';
export { default as LongList } from './surfaces/LongList';
export { default as Panel } from './surfaces/Panel';
export { default as PanelRow } from './surfaces/PanelRow';
export { default as PanelSlice } from './surfaces/PanelSlice';
export { default as Scroller } from './surfaces/Scroller';
export { default as ToggleRow } from './surfaces/ToggleRow';
export { default as TapGuard, useTapGuard } from './taps/TapGuard';
export {
  confirm,
  confirmDiscard,
  dismissQuestion,
  confirmCloseAll,
  toast,
  useUnsavedEdits,
} from '../src/stores/messages';
