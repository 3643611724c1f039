import type { RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

export interface RouteDefinition<Params extends Record<string, object | undefined>, Name extends keyof Params> {
    component: ComponentType<{ route: RouteProp<Params, Name> }>;
    /** A `push`, the default, slides in from the side. A `modal` slides up; a `sheet` renders the `Sheet` component. */
    presentation?: 'push' | 'modal' | 'sheet';
}

export type RouteTable<Params extends Record<string, object | undefined>> = {
    [Name in keyof Params]: RouteDefinition<Params, Name>;
};
