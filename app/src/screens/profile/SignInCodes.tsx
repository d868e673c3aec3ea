import { dateInIndia, countDates, type SignInCode } from '@employee-records/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { codesNotice } from '../../store/session/codesNotice';
import { useMe } from '../../store/session/profile';
import { momentText } from '../../strings/format';

/** Who issued each one-time code for this account, and when it was used. */
export function SignInCodes({ codes, children }: { codes: SignInCode[]; children?: ReactNode }) {
  const { t } = useTranslation();
  if (codes.length === 0) return null;
  return (
    <Card title={t('signInCodes.title')}>
      <Text variant="small">{t('signInCodes.help')}</Text>
      {codes.map(({ issuedAt, issuedBy, usedAt }, index) => (
        <Fragment key={index}>
          <Text variant="smallStrong" level={3}>
            {issuedBy ? t('signInCodes.byClerk', { name: issuedBy.name }) : t('signInCodes.byOperator')}
          </Text>
          <Facts
            facts={[
              [t('signInCodes.issued'), momentText(issuedAt)],
              [t('signInCodes.used'), usedAt ? momentText(usedAt) : t('signInCodes.notUsed')],
            ]}
          />
        </Fragment>
      ))}
      {children}
    </Card>
  );
}

const NEWS_FOR_DAYS = 30;

/** For Home. Any code voids the password, so an owner who was away for longer comes back by a new one. */
export function SignInCodesNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const due = useAppSelector((state) => state.codesNotice.due);
  const { signInCodes: codes = [], today } = useMe().data ?? {};
  const [latest] = codes;
  if (!due || !latest || !today) return null;
  if (countDates({ fromDate: dateInIndia(latest.issuedAt), toDate: today }) > NEWS_FOR_DAYS) return null;
  return (
    <SignInCodes codes={codes}>
      <Button
        look="outline"
        label={t('signInCodes.seen')}
        onPress={() => dispatch(codesNotice.actions.dismissed())}
      />
    </SignInCodes>
  );
}
