// Generated from the backend's OpenAPI document by `npm run generate:api`.

export interface paths {
    "/households/{id}/leaflets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read a town's PDF, and draw its pages. Nothing is stored */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/pdf": string;
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @description The `Leaflet` of packages/leaflet */
                            leaflet?: unknown;
                            pages: components["schemas"]["PagePicture"][];
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Succeeds while the database can be written, and tells the API level */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                            apiLevel: number;
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/holidays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A year's Japanese public holidays, ascending */
        get: {
            parameters: {
                query: {
                    year: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Holiday"][];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with an account key. With a displayName, an unknown key becomes an account */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        credential: string;
                        displayName?: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            token: string;
                            user: components["schemas"]["User"];
                            householdId: string | null;
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        /** Sign out: revoke this token */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user, their household with its members, and their reminder setting */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description For If-None-Match: neither this nor any type has changed */
                304: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /** Delete the account, and the household of an owner who has no members */
        delete: {
            parameters: {
                query?: {
                    /** @description The household that the user agreed to delete, or "none". Any other is kept, with a 409 */
                    household?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /** Change the user's name */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        displayName: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/auth/key-cookie": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Keep the user's own account key in this browser's cookies for 400 days */
        put: {
            parameters: {
                query?: never;
                header?: {
                    "sec-fetch-site"?: "same-origin";
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        key: string;
                        /** @description Whether the page came over HTTPS, which a server behind a proxy cannot see */
                        isHttps: boolean;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/key-cookie/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The account whose key this browser's cookies hold, if any */
        post: {
            parameters: {
                query?: never;
                header?: {
                    "sec-fetch-site"?: "same-origin";
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description Whether the page came over HTTPS, which a server behind a proxy cannot see */
                        isHttps: boolean;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            account: components["schemas"]["RememberedAccount"] | null;
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/households": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a household and become its owner. The zone defaults to Asia/Tokyo */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        timezone?: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Household"];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/households/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete with its types, invites, memberships and speaker links (owner) */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /** Rename (owner) */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Household"];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/households/{id}/transfer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make a member the owner (owner) */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        userId: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Household"];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/households/{id}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a member (owner), or leave by naming yourself */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/households/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join by invite code, or by a link or message that holds one */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        code: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Household"];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/households/{id}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The invite codes that are still open (owner) */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Invite"][];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        put?: never;
        /** Create an invite code that works once, for 7 days (owner) */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Invite"];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/households/{id}/invites/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw an open invite code (owner) */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        code: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/households/{id}/types": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The household's garbage types, in creation order */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["GarbageType"][];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/types/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Create or edit a garbage type. The newer updatedAt wins */
        put: {
            parameters: {
                query?: {
                    /** @description Adds `previous` to the reply: the fields that a written edit found */
                    previous?: "true";
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        /** @description One of #C82100, #1238B0, #3F9B70, #E8C010, #A65D95, #48B4F5, #D07800, #3A3A3A */
                        color: string;
                        note?: string;
                        /** @description HH:mm by which it must be out on its day. It changes no date */
                        putOutBy?: string;
                        skipHolidays: boolean;
                        /** @description Up to 4 may be in force on any one day */
                        rules: components["schemas"]["Rule"][];
                        addedDates?: string[];
                        skippedDates?: string[];
                        /** @description From the day that the schedule names, to the day of collection */
                        movedDates?: {
                            [key: string]: string;
                        };
                        /** @description At each key, the cycle with that anchor stops, and runs on from `to` */
                        slips?: {
                            [key: string]: {
                                /** Format: date */
                                to: string;
                                /** Format: date */
                                anchorDate: string;
                                replaced?: {
                                    [key: string]: string | null;
                                };
                            };
                        };
                        /**
                         * Format: date
                         * @description The last day that the leaflet covered
                         */
                        knownUntil?: string;
                        householdId: string;
                        /** Format: date-time */
                        updatedAt: string;
                        /** @description What the author changed. Only that is written. Left out: everything */
                        changed?: string[];
                        /** @description When a key was changed, if that was before `updatedAt` */
                        changedAt?: {
                            [key: string]: string;
                        };
                        /**
                         * Format: date-time
                         * @description The `updatedAt` of the version that the author started from
                         */
                        baseUpdatedAt?: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["WriteResult"];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        post?: never;
        /** Delete a garbage type. The newer updatedAt wins */
        delete: {
            parameters: {
                query: {
                    /** @description Adds `previous` to the reply: the fields that a written edit found */
                    previous?: "true";
                    updatedAt: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["WriteResult"];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/households/{id}/breaks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save the days on which nothing is collected. The newer updatedAt wins */
        put: {
            parameters: {
                query?: {
                    /** @description Adds `previous` to the reply: the fields that a written edit found */
                    previous?: "true";
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        breaks: components["schemas"]["Break"][];
                        collectsAtNewYear?: boolean;
                        /** Format: date-time */
                        updatedAt: string;
                        /** @description What the author changed. Only that is written. Left out: everything */
                        changed?: string[];
                        /** @description When a key was changed, if that was before `updatedAt` */
                        changedAt?: {
                            [key: string]: string;
                        };
                        /**
                         * Format: date-time
                         * @description The `updatedAt` of the version that the author started from
                         */
                        baseUpdatedAt?: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            breaks: components["schemas"]["Break"][];
                            collectsAtNewYear: boolean;
                            /** Format: date-time */
                            updatedAt: string;
                            /** @description All of the edit stands */
                            applied: boolean;
                            /** @description Of an edit that was written in part, the keys that a newer one holds */
                            lost?: string[];
                            /** @description The keys that it wrote over a change made since `baseUpdatedAt` */
                            unseen?: string[];
                            previous?: {
                                breaks: components["schemas"]["Break"][];
                                collectsAtNewYear: boolean;
                            };
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/reminder": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save the reminder setting, and add this device's token to the user's others */
        put: {
            parameters: {
                query?: {
                    /** @description Adds `previous` to the reply: the fields that a written edit found */
                    previous?: "true";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        enabled: boolean;
                        time: string;
                        remindWhenEmpty: boolean;
                        eveningEnabled?: boolean;
                        /** @description From 12:00 on */
                        eveningTime?: string;
                        /** Format: date-time */
                        updatedAt?: string;
                        /** @description What the author changed. Only that is written. Left out: everything */
                        changed?: string[];
                        /** @description When a key was changed, if that was before `updatedAt` */
                        changedAt?: {
                            [key: string]: string;
                        };
                        /**
                         * Format: date-time
                         * @description The `updatedAt` of the version that the author started from
                         */
                        baseUpdatedAt?: string;
                        deviceToken?: string | null;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            enabled: boolean;
                            time: string;
                            remindWhenEmpty: boolean;
                            eveningEnabled: boolean;
                            /** @description From 12:00 on */
                            eveningTime: string;
                            /** Format: date-time */
                            updatedAt: string;
                            deviceTokens: string[];
                            /** @description The last date that the server announced in each kind of reminder */
                            announced: {
                                daily: string | null;
                                evening: string | null;
                            };
                            /** @description All of the edit stands */
                            applied: boolean;
                            /** @description Of an edit that was written in part, the keys that a newer one holds */
                            lost?: string[];
                            /** @description The keys that it wrote over a change made since `baseUpdatedAt` */
                            unseen?: string[];
                            previous?: {
                                enabled: boolean;
                                time: string;
                                remindWhenEmpty: boolean;
                                eveningEnabled: boolean;
                                /** @description From 12:00 on */
                                eveningTime: string;
                            };
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/reminder/stream": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** This device's reminders, as server-sent events */
        get: {
            parameters: {
                query: {
                    deviceToken: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description `reminder` and `evening-reminder` events, whose data is `{ kind, date, garbageTypeIds, body, due, checkYearEnd?, unknown? }` as JSON */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/event-stream": string;
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/calendar-feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The secret path of the user's feed, or null if they have none */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            path: string | null;
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        put?: never;
        /** Make a feed, and end the user's last. `path` is from the server's root */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            path: string;
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        /** End the user's feed */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/calendar.ics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The calendar that a feed gives, with no feed needed */
        get: {
            parameters: {
                query?: {
                    /** @description HH:mm. Adds an alarm at this time on each collection day */
                    morning?: string;
                    /** @description HH:mm, from 12:00 on. Adds an alarm on the day before each collection day */
                    evening?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description An iCalendar file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/calendar": string;
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feeds/{secret}/garbage.ics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The household's calendar, for whoever has the path */
        get: {
            parameters: {
                query?: {
                    /** @description HH:mm. Adds an alarm at this time on each collection day */
                    morning?: string;
                    /** @description HH:mm, from 12:00 on. Adds an alarm on the day before each collection day */
                    evening?: string;
                };
                header?: never;
                path: {
                    secret: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description An iCalendar file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/calendar": string;
                    };
                };
                /** @description Unchanged since If-None-Match */
                304: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voice-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The household's linked speakers and its open link code (owner) */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SpeakerLink"][];
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        put?: never;
        /** Create a link code that works once, for 10 minutes (owner) */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            id: string;
                            /** @enum {string} */
                            status: "pending";
                            linkCode: string;
                            /** Format: date-time */
                            codeExpiresAt: string;
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voice-links/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Unlink a speaker, or withdraw an open code (owner) */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voice/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Redeem a link code for an assistant user */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        assistantUserId: string;
                        locale?: string;
                        linkCode: string | number;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            speech: string;
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voice/query": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** What goes out on `day`, "today" or "tomorrow", as plain text to speak */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        assistantUserId: string;
                        locale?: string;
                        day: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            speech: string;
                        };
                    };
                };
                /** @description A refusal. `code` says why. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        PagePicture: {
            width: number;
            height: number;
            /** @description A JPEG, as a data: URI */
            uri: string;
        };
        ApiError: {
            code: string;
            message: string;
            fields?: {
                path: string;
                code: string;
            }[];
        };
        Holiday: {
            /** Format: date */
            date: string;
            name: string;
            nameEn: string;
        };
        User: {
            id: string;
            displayName: string;
            /** Format: date-time */
            createdAt: string;
        };
        Account: {
            user: components["schemas"]["User"];
            household: components["schemas"]["Household"] | null;
            reminder: components["schemas"]["ReminderSetting"];
            departure?: components["schemas"]["Departure"];
        };
        Household: {
            id: string;
            name: string;
            ownerId: string;
            timezone: string;
            /** Format: date-time */
            createdAt: string;
            members: {
                userId: string;
                displayName: string;
                /** @enum {string} */
                role: "owner" | "member";
                /** Format: date-time */
                joinedAt: string;
            }[];
            breakSetting: components["schemas"]["BreakSetting"];
            /** @description The fields of a type or break that decide dates. A client may ignore any other */
            dateFields: string[];
        };
        BreakSetting: {
            breaks: components["schemas"]["Break"][];
            collectsAtNewYear: boolean;
            /** Format: date-time */
            updatedAt: string;
        };
        Break: {
            id?: string;
            /** @description MM-DD for every year, or YYYY-MM-DD for once */
            from: string;
            /** @description MM-DD for every year, or YYYY-MM-DD for once */
            to: string;
        };
        ReminderSetting: {
            enabled: boolean;
            time: string;
            remindWhenEmpty: boolean;
            eveningEnabled: boolean;
            /** @description From 12:00 on */
            eveningTime: string;
            /** Format: date-time */
            updatedAt: string;
            deviceTokens: string[];
            /** @description The last date that the server announced in each kind of reminder */
            announced: {
                daily: string | null;
                evening: string | null;
            };
        };
        Departure: {
            householdId: string;
            /** Format: date-time */
            joinedAt: string;
            /** @enum {string} */
            reason: "left" | "removed" | "deletedByUser" | "deletedByOwner";
        };
        RememberedAccount: {
            key: string;
            userId: string;
            displayName: string;
            isOwner: boolean;
        };
        Invite: {
            code: string;
            /** Format: date-time */
            expiresAt: string;
        };
        GarbageType: {
            name: string;
            /** @description One of #C82100, #1238B0, #3F9B70, #E8C010, #A65D95, #48B4F5, #D07800, #3A3A3A */
            color: string;
            note?: string;
            /** @description HH:mm by which it must be out on its day. It changes no date */
            putOutBy?: string;
            skipHolidays: boolean;
            /** @description Up to 4 may be in force on any one day */
            rules: components["schemas"]["Rule"][];
            addedDates?: string[];
            skippedDates?: string[];
            /** @description From the day that the schedule names, to the day of collection */
            movedDates?: {
                [key: string]: string;
            };
            /** @description At each key, the cycle with that anchor stops, and runs on from `to` */
            slips?: {
                [key: string]: {
                    /** Format: date */
                    to: string;
                    /** Format: date */
                    anchorDate: string;
                    replaced?: {
                        [key: string]: string | null;
                    };
                };
            };
            /**
             * Format: date
             * @description The last day that the leaflet covered
             */
            knownUntil?: string;
            householdId: string;
            /** Format: date-time */
            updatedAt: string;
            id: string;
            updatedBy: string | null;
        };
        Rule: {
            /** @enum {string} */
            kind: "weekly";
            weekdays: number[];
            months?: number[];
            /** Format: date */
            from?: string;
            /** Format: date */
            until?: string;
            /**
             * @description New days for the rule before it, which ends on the eve of `from`
             * @enum {boolean}
             */
            takesOver?: true;
        } | {
            /** @enum {string} */
            kind: "monthlyDate";
            monthDays: number[];
            months?: number[];
            /** Format: date */
            from?: string;
            /** Format: date */
            until?: string;
            /**
             * @description New days for the rule before it, which ends on the eve of `from`
             * @enum {boolean}
             */
            takesOver?: true;
        } | {
            /** @enum {string} */
            kind: "nthWeekday";
            nthPairs: {
                /** @description 1 to 5, or -1 for the last */
                n: number;
                weekday: number;
            }[];
            months?: number[];
            /** Format: date */
            from?: string;
            /** Format: date */
            until?: string;
            /**
             * @description New days for the rule before it, which ends on the eve of `from`
             * @enum {boolean}
             */
            takesOver?: true;
        } | {
            /** @enum {string} */
            kind: "biweekly";
            weekdays: number[];
            /** Format: date */
            anchorDate: string;
            everyWeeks?: 2 | 3 | 4;
            months?: number[];
            /** Format: date */
            from?: string;
            /** Format: date */
            until?: string;
            /**
             * @description New days for the rule before it, which ends on the eve of `from`
             * @enum {boolean}
             */
            takesOver?: true;
        };
        WriteResult: {
            /** @description All of the edit stands */
            applied: boolean;
            /** @description Of an edit that was written in part, the keys that a newer one holds */
            lost?: string[];
            /** @description The keys that it wrote over a change made since `baseUpdatedAt` */
            unseen?: string[];
            type: components["schemas"]["GarbageType"] | null;
            previous?: {
                name: string;
                /** @description One of #C82100, #1238B0, #3F9B70, #E8C010, #A65D95, #48B4F5, #D07800, #3A3A3A */
                color: string;
                note?: string;
                /** @description HH:mm by which it must be out on its day. It changes no date */
                putOutBy?: string;
                skipHolidays: boolean;
                /** @description Up to 4 may be in force on any one day */
                rules: components["schemas"]["Rule"][];
                addedDates?: string[];
                skippedDates?: string[];
                /** @description From the day that the schedule names, to the day of collection */
                movedDates?: {
                    [key: string]: string;
                };
                /** @description At each key, the cycle with that anchor stops, and runs on from `to` */
                slips?: {
                    [key: string]: {
                        /** Format: date */
                        to: string;
                        /** Format: date */
                        anchorDate: string;
                        replaced?: {
                            [key: string]: string | null;
                        };
                    };
                };
                /**
                 * Format: date
                 * @description The last day that the leaflet covered
                 */
                knownUntil?: string;
            } | null;
        };
        SpeakerLink: {
            id: string;
            /** @enum {string} */
            status: "pending";
            linkCode: string;
            /** Format: date-time */
            codeExpiresAt: string;
        } | {
            id: string;
            /** @enum {string} */
            status: "linked";
            /** Format: date-time */
            linkedAt: string;
            assistantUserId: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
