import {
  mdiAccountCircle,
  mdiAccountGroup,
  mdiAlertCircleOutline,
  mdiArrowLeft,
  mdiBadgeAccount,
  mdiBookAccount,
  mdiBookOpenPageVariant,
  mdiBriefcaseCheck,
  mdiCalendar,
  mdiCalendarCheck,
  mdiCalendarClock,
  mdiCardAccountDetails,
  mdiCertificate,
  mdiChartDonut,
  mdiCheck,
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiChevronDown,
  mdiChevronLeft,
  mdiChevronRight,
  mdiChevronUp,
  mdiClose,
  mdiCloudOffOutline,
  mdiCurrencyInr,
  mdiDeleteOutline,
  mdiEyeOffOutline,
  mdiEyeOutline,
  mdiInboxOutline,
  mdiInformationOutline,
  mdiKeyOutline,
  mdiLockOutline,
  mdiLogin,
  mdiLogout,
  mdiMagnify,
  mdiMapMarkerPath,
  mdiPlus,
  mdiRefresh,
  mdiSchool,
  mdiTimelineText,
  mdiTrainCar,
} from '@mdi/js';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colour as palette } from '../theme';

const PATHS = {
  alert: mdiAlertCircleOutline,
  back: mdiArrowLeft,
  badge: mdiBadgeAccount,
  balance: mdiChartDonut,
  book: mdiBookOpenPageVariant,
  calendar: mdiCalendar,
  check: mdiCheck,
  checked: mdiCheckboxMarked,
  close: mdiClose,
  delete: mdiDeleteOutline,
  down: mdiChevronDown,
  education: mdiSchool,
  empty: mdiInboxOutline,
  family: mdiAccountGroup,
  hide: mdiEyeOffOutline,
  info: mdiInformationOutline,
  joining: mdiBriefcaseCheck,
  key: mdiKeyOutline,
  leave: mdiCalendarCheck,
  leaveHistory: mdiCalendarClock,
  left: mdiChevronLeft,
  lock: mdiLockOutline,
  mark: mdiBookAccount,
  offline: mdiCloudOffOutline,
  personal: mdiCardAccountDetails,
  plus: mdiPlus,
  profile: mdiAccountCircle,
  refresh: mdiRefresh,
  right: mdiChevronRight,
  rupee: mdiCurrencyInr,
  search: mdiMagnify,
  service: mdiTimelineText,
  show: mdiEyeOutline,
  signIn: mdiLogin,
  signOut: mdiLogout,
  tour: mdiTrainCar,
  tourHistory: mdiMapMarkerPath,
  training: mdiCertificate,
  unchecked: mdiCheckboxBlankOutline,
  up: mdiChevronUp,
};

/** One of the icons that screens share, or any other from `@mdi/js`. */
export type IconName = keyof typeof PATHS | { path: string };

/** Decoration only: the control or the text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  colour = palette.primary,
}: {
  name: IconName;
  size?: number;
  colour?: string;
}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={typeof name === 'string' ? PATHS[name] : name.path} fill={colour} />
      </Svg>
    </View>
  );
});
