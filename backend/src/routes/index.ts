import { authRoutes } from './auth';
import { clubRoutes } from './clubs';
import { eventRoutes } from './events';
import { healthRoutes } from './health';
import { itemRoutes } from './items';
import { knockoutRoutes } from './knockout';
import { knockoutFileRoutes } from './knockoutFiles';
import { leagueFileRoutes } from './leagueFiles';
import { leagueRoutes } from './leagues';
import { noticeRoutes } from './notices';
import { noticeSettingsRoutes, unsubscribeRoutes } from './noticeSettings';
import type { Routes } from './types';

/** By the heading under which the OpenAPI file lists them. */
export const ROUTES: Record<string, Routes[]> = {
  Health: [healthRoutes],
  Accounts: [authRoutes],
  Clubs: [clubRoutes],
  Competitions: [knockoutRoutes, knockoutFileRoutes],
  Leagues: [leagueRoutes, leagueFileRoutes],
  Items: [itemRoutes],
  Notices: [noticeRoutes, noticeSettingsRoutes, unsubscribeRoutes, eventRoutes],
};
