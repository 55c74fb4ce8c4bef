export { getAreaAppearance } from './appearance';
export { AreaChip } from './AreaChip';
export { AreaIcon } from './AreaIcon';
