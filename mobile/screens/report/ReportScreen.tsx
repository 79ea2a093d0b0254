import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import SectionScreen from '../../components/SectionScreen';
import { SECTION_LOOKS } from '../../config/looks';
import type { SectionParams } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useStudent } from '../../stores/context';
import { useQuestionnaire } from '../../stores/questionnaire';
import { useReports } from '../../stores/reports';
import { useToday } from '../../stores/time';
import { nextCycleWords } from '../hub/cycleWords';
import FullReport from './FullReport';

function NoReport(): ReactElement {
  const go = useGo();
  const { clock } = useStudent();
  const today = useToday();
  const { open, next } = useQuestionnaire();
  return (
    <SectionScreen section="Report" title="Your report" eyebrow="Five study habits">
      <EmptyState
        look={SECTION_LOOKS.Report}
        title="No report yet"
        detail="Complete your first questionnaire to see your report.">
        {open ? (
          <Button label="Go to the questionnaire" onward onPress={() => go.open('Questionnaire')} />
        ) : (
          <Notice
            hue="cyan"
            icon="clock-outline"
            title="No open cycle"
            detail={nextCycleWords(next, clock, today)}
          />
        )}
      </EmptyState>
    </SectionScreen>
  );
}

export default function ReportScreen({
  route,
  navigation,
}: BottomTabScreenProps<SectionParams, 'Report'>): ReactElement {
  const reports = useReports();
  const report =
    reports.find(({ cycleNumber }) => cycleNumber === route.params?.cycle) ?? reports[0];
  if (!report) return <NoReport />;
  return (
    <FullReport
      reports={reports}
      report={report}
      onChoose={({ cycleNumber }) => navigation.setParams({ cycle: cycleNumber })}
    />
  );
}
