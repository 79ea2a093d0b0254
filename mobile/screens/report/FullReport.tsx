import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { Report } from '@fivefold/core/shapes/questionnaire';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import SectionScreen from '../../components/SectionScreen';
import { useLayout } from '../../hooks/display';
import { offerForPrinting, print } from '../../services/printer';
import { useStudent } from '../../stores/context';
import ChartCard from './ChartCard';
import CoachingCard from './CoachingCard';
import CycleSelector from './CycleSelector';
import { printSheet } from './printSheet';
import { ABOUT_SCORES, reportWords } from './reportWords';
import StartHereCard from './StartHereCard';

interface FullReportProps {
  /** Newest first. */
  reports: Report[];
  report: Report;
  onChoose: (report: Report) => void;
}

export default function FullReport({ reports, report, onChoose }: FullReportProps): ReactElement {
  const student = useStudent();
  const { wide } = useLayout();
  const earlier = reports[reports.indexOf(report) + 1];
  const words = useMemo(
    () => reportWords(report, earlier, student.clock),
    [report, earlier, student],
  );
  const lowest = words.dimensions.find(({ standing }) => standing === 'lowest');
  const others = words.dimensions.filter((dimension) => dimension !== lowest);

  const sheet = useCallback(() => printSheet(student, report, words), [student, report, words]);
  useFocusEffect(useCallback(() => offerForPrinting(sheet), [sheet]));

  const selector = reports.length > 1 && (
    <CycleSelector reports={reports} shown={report} onChange={onChoose} />
  );
  const printButton = (
    <Button
      label={wide ? 'Print' : 'Print or save as PDF'}
      kind="outline"
      icon="printer-outline"
      onPress={() => print(sheet())}
    />
  );
  const tools = (
    <Box className="max-w-[55%] flex-row items-center gap-3">
      {selector}
      {printButton}
    </Box>
  );

  return (
    <SectionScreen
      section="Report"
      title="Your report"
      eyebrow={`Cycle ${report.cycleNumber} · ${wide ? 'Submitted ' : ''}${words.submitted}`}
      trailing={wide ? tools : undefined}>
      {!wide && selector}
      <Columns>
        <ChartCard report={report} earlier={earlier} words={words} />
        {lowest && <StartHereCard {...lowest} />}
      </Columns>
      {[others.slice(0, 2), others.slice(2)].map((pair, row) => (
        <Columns key={row}>
          {pair.map((dimension) => (
            <CoachingCard key={dimension.name} {...dimension} />
          ))}
        </Columns>
      ))}
      <AppText variant="caption" muted className="text-center">
        {ABOUT_SCORES}
      </AppText>
      {!wide && printButton}
    </SectionScreen>
  );
}
