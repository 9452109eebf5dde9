import { __iconData as Archive } from 'lucide-react-native/icons/archive';
import { __iconData as ArrowDown } from 'lucide-react-native/icons/arrow-down';
import { __iconData as ArrowRight } from 'lucide-react-native/icons/arrow-right';
import { __iconData as ArrowUp } from 'lucide-react-native/icons/arrow-up';
import { __iconData as ArrowUpDown } from 'lucide-react-native/icons/arrow-up-down';
import { __iconData as BookOpen } from 'lucide-react-native/icons/book-open';
import { __iconData as Calendar } from 'lucide-react-native/icons/calendar';
import { __iconData as ChartNoAxesColumn } from 'lucide-react-native/icons/chart-no-axes-column';
import { __iconData as Check } from 'lucide-react-native/icons/check';
import { __iconData as ChevronDown } from 'lucide-react-native/icons/chevron-down';
import { __iconData as ChevronLeft } from 'lucide-react-native/icons/chevron-left';
import { __iconData as ChevronRight } from 'lucide-react-native/icons/chevron-right';
import { __iconData as ChevronUp } from 'lucide-react-native/icons/chevron-up';
import { __iconData as CircleCheck } from 'lucide-react-native/icons/circle-check';
import { __iconData as CircleAlert } from 'lucide-react-native/icons/circle-exclamation-point';
import { __iconData as ClipboardPaste } from 'lucide-react-native/icons/clipboard-paste';
import { __iconData as Clock } from 'lucide-react-native/icons/clock';
import { __iconData as Diff } from 'lucide-react-native/icons/diff';
import { __iconData as Download } from 'lucide-react-native/icons/download';
import { __iconData as Ellipsis } from 'lucide-react-native/icons/ellipsis';
import { __iconData as FileSpreadsheet } from 'lucide-react-native/icons/file-spreadsheet';
import { __iconData as FileText } from 'lucide-react-native/icons/file-text';
import { __iconData as Folder } from 'lucide-react-native/icons/folder';
import { __iconData as Info } from 'lucide-react-native/icons/info';
import { __iconData as Layers } from 'lucide-react-native/icons/layers';
import { __iconData as ListChecks } from 'lucide-react-native/icons/list-checks';
import { __iconData as ListFilter } from 'lucide-react-native/icons/list-filter';
import { __iconData as Lock } from 'lucide-react-native/icons/lock';
import { __iconData as Mail } from 'lucide-react-native/icons/mail';
import { __iconData as Minus } from 'lucide-react-native/icons/minus';
import { __iconData as Pencil } from 'lucide-react-native/icons/pencil';
import { __iconData as Pipette } from 'lucide-react-native/icons/pipette';
import { __iconData as Plus } from 'lucide-react-native/icons/plus';
import { __iconData as Repeat } from 'lucide-react-native/icons/repeat';
import { __iconData as RotateCcw } from 'lucide-react-native/icons/rotate-ccw';
import { __iconData as Search } from 'lucide-react-native/icons/search';
import { __iconData as Settings } from 'lucide-react-native/icons/settings';
import { __iconData as Share } from 'lucide-react-native/icons/share';
import { __iconData as ShieldCheck } from 'lucide-react-native/icons/shield-check';
import { __iconData as SprayCan } from 'lucide-react-native/icons/spray-can';
import { __iconData as Star } from 'lucide-react-native/icons/star';
import { __iconData as Tag } from 'lucide-react-native/icons/tag';
import { __iconData as Trash } from 'lucide-react-native/icons/trash';
import { __iconData as TriangleAlert } from 'lucide-react-native/icons/triangle-exclamation-point';
import { __iconData as Undo2 } from 'lucide-react-native/icons/undo-2';
import { __iconData as X } from 'lucide-react-native/icons/x';
import { memo, type ElementType, type ReactElement } from 'react';
import { Circle, Line, Path, Rect, Svg } from 'react-native-svg';

import { useColors } from '../theme/theme';
import type { Colors } from '../theme/tokens';

const SHAPES: Record<string, ElementType> = { circle: Circle, line: Line, path: Path, rect: Rect };

// Lucide has no perfume bottle.
const BOTTLE_OUTLINE =
  'M8 9h8a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3v-7a3 3 0 0 1 3-3ZM9.5 2h5v4h-5ZM12 6v3M9.5 14h5v3.5h-5Z';
const Bottle: Pick<typeof Plus, 'node'> = { node: [['path', { d: BOTTLE_OUTLINE }]] };

export const glyphs = {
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
  minus: Minus,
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
  const color = useColors()[tone];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      color={color}
      fill="none"
      stroke={color}
      strokeWidth={size < 18 ? 2.2 : 1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={FIXED_SIZE}
    >
      {glyphs[name].node.map(([tag, { key, ...outline }], index) => {
        const Shape = SHAPES[tag]!;
        return <Shape key={index} {...outline} />;
      })}
    </Svg>
  );
});

const FIXED_SIZE = { flexShrink: 0 };
