import { useStore } from 'zustand';
import { MAX_BPM, MIN_BPM } from '../../domain/limits';
import { parseDecimal } from '../../domain/numbers';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { Switch } from '../controls/Switch';
import { useEngine } from '../hooks/useEngine';
import { runAction } from '../messages/runAction';
import { NumberSettingRow } from './NumberSettingRow';

export function NewProjectsCard() {
  const { store, updateSettings } = useEngine().settings;
  const { defaultBpm, countInDefault } = useStore(store);

  return (
    <Card label="New projects">
      <NumberSettingRow
        title="Default BPM"
        keypad="decimal"
        value={defaultBpm}
        minimum={MIN_BPM}
        maximum={MAX_BPM}
        parseText={(text) => parseDecimal(text, 'bpm')}
        onSave={(bpm) => updateSettings({ defaultBpm: bpm })}
      />
      <Row title="Count-in">
        <Switch
          label="Count-in"
          value={countInDefault}
          onValueChange={(isOn) => runAction(() => updateSettings({ countInDefault: isOn }))}
        />
      </Row>
    </Card>
  );
}
