import { capitalised } from '@bowls/domain/common';
import type { CardDetails } from '@bowls/domain/scorecards';

export const ownCardPath = (id: string) => `/scorecards/mine/${id}` as const;

export const cardTitle = ({ competitionName, format }: Pick<CardDetails, 'competitionName' | 'format'>) =>
  competitionName || capitalised(format);

export const whoPlayed = ({ sideA, sideB }: Pick<CardDetails, 'sideA' | 'sideB'>) => `${sideA} v ${sideB}`;
