import { AUTO_LOCK_SECONDS, type Settings } from '@tuckbox/core/storage/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { notify, reported } from '../../feedback/notify';
import { showDay, showDuration } from '../../i18n/format';
import { useWallet } from '../../lock/useWallet';
import { useGo } from '../../session/useGo';
import { useSession, useSessionState } from '../../session/useSession';
import { changeSettings, deleteAllData } from '../../settings/actions';
import { useAsk } from '../kit/Dialog';
import { ChoiceRow, Group, Row } from '../kit/Row';
import { Screen } from '../kit/Screen';
import { useSheet } from '../kit/Sheet';
import { useReauthenticate } from '../lock/Reauthenticate';
import { BiometricsRow } from './BiometricsRow';

function AutoLockRow(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const openSheet = useSheet();
  const current = useSessionState((state) => state.settings.autoLockSeconds);

  async function choose(): Promise<void> {
    const autoLockSeconds = await openSheet<Settings['autoLockSeconds']>(
      t('settings.autoLockTitle'),
      (pick) =>
        AUTO_LOCK_SECONDS.map((seconds) => (
          <ChoiceRow
            key={seconds}
            title={showDuration(t, seconds)}
            checked={seconds === current}
            onPress={() => pick(seconds)}
          />
        )),
    );
    if (autoLockSeconds) reported(await changeSettings(session, { autoLockSeconds }));
  }

  return (
    <Row
      icon="timer"
      title={t('settings.autoLock')}
      value={showDuration(t, current)}
      onPress={choose}
    />
  );
}

/** The same rows, words and results, whether or not a decoy PIN is set. */
function DecoyGroup(): ReactNode {
  const { t } = useTranslation();
  const { keyring } = useWallet();
  const { access, within } = useSession();
  const go = useGo();
  const ask = useAsk();
  const reauthenticate = useReauthenticate();

  async function clear(): Promise<void> {
    const question = {
      title: t('decoy.clearTitle'),
      body: t('decoy.clearBody'),
      yes: t('decoy.clearAction'),
    };
    if (!(await ask(question)) || !(await reauthenticate(t('decoy.clear')))) return;
    if (reported(await within(keyring.clearDecoy(access)))) notify(t('decoy.cleared'));
  }

  return (
    <Group title={t('decoy.section')} note={t('decoy.explain')}>
      <Row
        icon="decoy"
        title={t('decoy.set')}
        onPress={() => go.to('/pin', { settingDecoyPin: true })}
      />
      <Row icon="clear" title={t('decoy.clear')} onPress={clear} />
    </Group>
  );
}

function DeleteAllRow(): ReactNode {
  const { t } = useTranslation();
  const wallet = useWallet();
  const session = useSession();
  const ask = useAsk();
  const reauthenticate = useReauthenticate();

  async function confirm(): Promise<void> {
    const question = {
      title: t('settings.deleteAllTitle'),
      body: t('settings.deleteAllBody'),
      yes: t('settings.deleteAllAction'),
    };
    if (!(await ask(question)) || !(await reauthenticate(t('settings.deleteAll')))) return;
    reported(await deleteAllData(wallet, session));
  }

  return <Row danger icon="trash" title={t('settings.deleteAll')} onPress={confirm} />;
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const real = useSession().access.vaultId === 'real';
  const lastExportOn = useSessionState((state) => state.settings.lastExportOn);
  const lastExport = lastExportOn
    ? t('settings.lastExport', { day: showDay(lastExportOn) })
    : t('settings.neverExported');
  return (
    <Screen tab title={t('tabs.settings')}>
      <Group title={t('settings.security')}>
        {real && <BiometricsRow />}
        <AutoLockRow />
        <Row
          icon="key"
          title={t('settings.changePin')}
          onPress={() => go.to('/pin', { settingDecoyPin: false })}
        />
      </Group>
      {real && <DecoyGroup />}
      <Group title={t('settings.backup')}>
        <Row
          icon="export"
          title={t('backup.export')}
          detail={lastExport}
          onPress={() => go.to('/export')}
        />
        <Row icon="import" title={t('backup.import')} onPress={() => go.to('/import')} />
      </Group>
      <Group title={t('settings.move')}>
        <Row icon="qr" title={t('transfer.send')} onPress={() => go.to('/send')} />
        <Row icon="receive" title={t('transfer.receive')} onPress={() => go.to('/receive')} />
      </Group>
      <Group title={t('settings.app')}>
        <Row icon="info" title={t('about.title')} onPress={() => go.to('/about')} />
        <DeleteAllRow />
      </Group>
    </Screen>
  );
}
