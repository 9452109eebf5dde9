import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import Diff from 'lucide-react-native/icons/diff';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Merge from 'lucide-react-native/icons/merge';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Pipette from 'lucide-react-native/icons/pipette';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import Svg, { Path, type SvgProps } from 'react-native-svg';

import { useColors } from '../theme/theme';
import type { Colors } from '../theme/tokens';

// Lucide has no perfume bottle.
const BOTTLE_OUTLINE =
  'M8 9h8a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3v-7a3 3 0 0 1 3-3ZM9.5 2h5v4h-5ZM12 6v3M9.5 14h5v3.5h-5Z';

function Bottle({ color, ...rest }: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 24 24" fill="none" stroke={color} strokeLinejoin="round" {...rest}>
      <Path d={BOTTLE_OUTLINE} strokeLinecap="round" />
    </Svg>
  );
}

const glyphs = {
  bottle: Bottle,
  add: Plus,
  arrowDown: ArrowDown,
  arrowRight: ArrowRight,
  arrowUp: ArrowUp,
  backup: Archive,
  calendar: Calendar,
  chart: ChartNoAxesColumn,
  check: Check,
  clock: Clock,
  close: X,
  correction: Diff,
  decant: Pipette,
  delete: Trash,
  log: BookOpen,
  down: ChevronDown,
  edit: Pencil,
  error: CircleAlert,
  filter: ListFilter,
  folder: Folder,
  import: Download,
  info: Info,
  layers: Layers,
  left: ChevronLeft,
  lock: Lock,
  mail: Mail,
  merge: Merge,
  minus: Minus,
  moon: Moon,
  more: Ellipsis,
  paste: ClipboardPaste,
  repeat: Repeat,
  restore: RotateCcw,
  right: ChevronRight,
  search: Search,
  select: ListChecks,
  settings: Settings,
  share: Share,
  sort: ArrowUpDown,
  spray: SprayCan,
  spreadsheet: FileSpreadsheet,
  star: Star,
  success: CircleCheck,
  tag: Tag,
  text: FileText,
  undo: Undo2,
  up: ChevronUp,
  verified: ShieldCheck,
  warning: TriangleAlert,
};

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Colors;
}

/** Decoration: the control around it carries the name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'secondary',
}: IconProps): ReactElement {
  const Glyph = glyphs[name];
  return (
    <Glyph
      aria-hidden
      width={size}
      height={size}
      color={useColors()[tone]}
      strokeWidth={size < 18 ? 2.2 : 1.8}
      style={FIXED_SIZE}
    />
  );
});

const FIXED_SIZE = { flexShrink: 0 };
