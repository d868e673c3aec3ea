import type { Kind, Me } from '@employee-records/core';
import { shallowEqual } from 'react-redux';
import type { State } from '..';
import { selectApplications } from '../applications';
import { selectPendingTotal } from '../approvals';
import { useAppSelector } from '../hooks';
import { selectMe } from '../session/me';

function selectCounts(state: State): Me['counts'] | undefined {
  const told = selectMe(state)?.counts;
  if (!told) return undefined;
  const own = (kind: Kind) =>
    selectApplications(state, kind)?.filter(({ status }) => status === 'pending').length;
  const pendingLeaveApprovals = selectPendingTotal(state, 'leave') ?? told.pendingLeaveApprovals;
  const pendingTourApprovals = selectPendingTotal(state, 'tour') ?? told.pendingTourApprovals;
  return {
    pendingLeave: own('leave') ?? told.pendingLeave,
    pendingTours: own('tour') ?? told.pendingTours,
    pendingApprovals: pendingLeaveApprovals + pendingTourApprovals,
    pendingLeaveApprovals,
    pendingTourApprovals,
  };
}

/** Counted from the lists once they are held, so that a count and its list cannot disagree. */
export const useCounts = () => useAppSelector(selectCounts, shallowEqual);
