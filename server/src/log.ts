import { pino, type DestinationStream, type Logger } from "pino";

export function createLog(level: string, destination: DestinationStream = pino.destination({ sync: false })): Logger {
    // A database error's other fields quote the failing row, which may hold a birth date.
    const err = ({ message, code, stack }: NodeJS.ErrnoException): object => ({ message, code, stack });
    return pino({ level, serializers: { err }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
