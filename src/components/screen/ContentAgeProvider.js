import { createContext, useContext, useEffect, useState } from 'react';

const ReportsContext = createContext([]);
const SetReportsContext = createContext(() => {});

/** Collects the fetch times of the queries that a screen shows, for its offline banner. */
export function ContentAgeProvider({ children }) {
  const [reports, setReports] = useState([]);

  return (
    <SetReportsContext value={setReports}>
      <ReportsContext value={reports}>{children}</ReportsContext>
    </SetReportsContext>
  );
}

/** @param {number} [updatedAt] When the displayed data was fetched, in epoch milliseconds. */
export function useReportUpdatedAt(updatedAt) {
  const setReports = useContext(SetReportsContext);

  useEffect(() => {
    if (!updatedAt) {
      return undefined;
    }
    const ownReport = { updatedAt };
    setReports(reports => [...reports, ownReport]);
    return () => setReports(reports => reports.filter(report => report !== ownReport));
  }, [setReports, updatedAt]);
}

/** The earliest reported fetch time, or undefined when there is none. */
export function useContentUpdatedAt() {
  const reports = useContext(ReportsContext);
  return reports.length > 0 ? Math.min(...reports.map(report => report.updatedAt)) : undefined;
}
