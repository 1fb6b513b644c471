import { execFileSync } from 'node:child_process';

// A process reads TZ once, so each time zone needs a process of its own.
test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'a calendar date does not shift in %s',
  (timeZone) => {
    const script = "require('./src/domain/dates.ts').formatLongDate('2027-01-01')";
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      env: { ...process.env, TZ: timeZone },
    });
    expect(output.toString().trim()).toBe('January 1, 2027');
  },
);
