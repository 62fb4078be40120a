export interface paths {
    "/grid": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Grid
         * @description The GTS of all cells through `date`. Today, the default, is the latest observed sum.
         */
        get: operations["get_grid"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/grid/outlook": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Grid Outlook
         * @description The GTS of all cells from today to today + 7.
         */
        get: operations["get_grid_outlook"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/grid/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Grid History
         * @description The observed GTS of all cells on `dayCount` days. Days from today on are omitted.
         */
        get: operations["get_grid_history"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cells/{cellId}/seasons/{year}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Season Curve
         * @description The observed GTS on each day of `year`; null for a missing or future day.
         */
        get: operations["get_season_curve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cells/{cellId}/normal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Normal Band
         * @description The range and mean of the ten seasons before `season`, by default the current one.
         */
        get: operations["get_normal_band"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cells/{cellId}/plants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Cell Plants
         * @description Each plant as known on the morning of `date`. A past date uses no forecast.
         */
        get: operations["get_cell_plants"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cells/{cellId}/outlook": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Cell Outlook */
        get: operations["get_cell_outlook"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/map-layers/bloom": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Bloom Layer
         * @description The days from today to the plant's expected start of flowering in every cell.
         */
        get: operations["get_bloom_layer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/map-layers/normal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Normal Layer
         * @description The days that every cell is ahead of its normal, from today to today + 7.
         */
        get: operations["get_normal_layer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Register Account
         * @description The response is the same whether or not the address already has an account.
         */
        post: operations["register_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log In */
        post: operations["log_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refresh Token */
        post: operations["refresh_token"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Email
         * @description Needs a token, so that a code cannot verify an account that someone else registered.
         */
        post: operations["verify_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Resend Verification Code */
        post: operations["resend_verification_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset
         * @description The response is the same whether or not the address has an account.
         */
        post: operations["request_password_reset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset Password */
        post: operations["reset_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["get_account"];
        put?: never;
        post?: never;
        /**
         * Delete Account
         * @description Delete the user and, through cascading foreign keys, all of their records.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /** Update Account */
        patch: operations["update_account"];
        trace?: never;
    };
    "/auth/demo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log In To Demo */
        post: operations["log_in_to_demo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/apiaries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Apiaries
         * @description The user's apiaries with their outlooks, oldest first.
         */
        get: operations["get_apiaries"];
        put?: never;
        /**
         * Create Apiary
         * @description Create an apiary with its default alert rules. A repeated `id` updates that apiary.
         */
        post: operations["create_apiary"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/apiaries/{apiaryId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Apiary */
        get: operations["get_apiary"];
        /** Update Apiary */
        put: operations["update_apiary"];
        post?: never;
        /**
         * Delete Apiary
         * @description Delete an apiary with its alerts and bloom records.
         */
        delete: operations["delete_apiary"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/apiaries/{apiaryId}/bloom-records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Bloom Records
         * @description The records of the apiary's current cell, newest first.
         */
        get: operations["get_bloom_records"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/apiaries/{apiaryId}/bloom-records/{plantId}/{season}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Save Bloom Record
         * @description Record or correct a flowering date. 409 `implausible_date` asks for `isConfirmed`.
         */
        put: operations["save_bloom_record"];
        post?: never;
        /** Delete Bloom Record */
        delete: operations["delete_bloom_record"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Alert Rules */
        get: operations["get_alert_rules"];
        /**
         * Put Alert Rules
         * @description Apply all of `updates` or none, and return all rules. Other rules are unchanged.
         */
        put: operations["put_alert_rules"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inbox": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Inbox
         * @description Return one page, newest first. The texts are in `locale`, by default the account's.
         */
        get: operations["get_inbox"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inbox/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Inbox Read */
        post: operations["mark_inbox_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inbox/{notificationId}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Inbox Item Read */
        post: operations["mark_inbox_item_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Put Device */
        put: operations["put_device"];
        post?: never;
        /** Delete Device */
        delete: operations["delete_device"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{token}/pushes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Pending Pushes
         * @description Return the unacknowledged pushes, oldest first. An unknown device has none.
         */
        get: operations["get_pending_pushes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{token}/pushes/{pushId}/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Acknowledge Pending Push */
        post: operations["acknowledge_pending_push"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Stream Events
         * @description Send `inbox` when the inbox may have changed and `push` when a push may be pending.
         */
        get: operations["stream_events"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assistant": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Conversation */
        get: operations["get_conversation"];
        put?: never;
        /**
         * Ask Question
         * @description Answer one question. No database connection is held during the model call.
         */
        post: operations["ask_question"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assistant/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Conversation */
        delete: operations["delete_conversation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assistant/messages/{messageId}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report Answer */
        post: operations["report_answer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feedback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Feedback */
        post: operations["send_feedback"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Account */
        get: operations["export_account"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imprint": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Imprint */
        get: operations["get_imprint"];
        put?: never;
        post?: never;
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
        /**
         * Get Health
         * @description 200 whenever the database answers: a replica with stale data can still serve it.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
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
        /** AccountExport */
        AccountExport: {
            /**
             * Exportedat
             * Format: date-time
             */
            exportedAt: string;
            /** Records */
            records: {
                [key: string]: {
                    [key: string]: unknown;
                }[];
            };
        };
        /**
         * AccountUpdate
         * @description A field that is absent or null keeps its value.
         */
        AccountUpdate: {
            locale?: components["schemas"]["Locale"] | null;
            defaultChannel?: components["schemas"]["Channel"] | null;
        };
        /**
         * AlertKind
         * @enum {string}
         */
        AlertKind: "forecast" | "reached" | "bloom";
        /** AlertRuleResponse */
        AlertRuleResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Apiaryid
             * Format: uuid
             */
            apiaryId: string;
            plantId: components["schemas"]["PlantId"];
            /** Enabled */
            enabled: boolean;
            /** Channels */
            channels: components["schemas"]["Channel"][];
            /** Lastfiredseason */
            lastFiredSeason: number | null;
        };
        /** AlertRuleUpdate */
        AlertRuleUpdate: {
            /**
             * Apiaryid
             * Format: uuid
             */
            apiaryId: string;
            plantId: components["schemas"]["PlantId"];
            /** Enabled */
            enabled: boolean;
            /** Channels */
            channels: components["schemas"]["Channel"][];
        };
        /** AnswerReportRequest */
        AnswerReportRequest: {
            /** Appversion */
            appVersion: string;
        };
        /** AnswerResponse */
        AnswerResponse: {
            /** Answer */
            answer: string;
            /** Remainingquestioncount */
            remainingQuestionCount: number;
            /**
             * Messages
             * @description The stored question and its answer.
             */
            messages: components["schemas"]["ChatMessageResponse"][];
        };
        /** ApiaryCreate */
        ApiaryCreate: {
            /** Name */
            name: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Elevationm */
            elevationM?: number | null;
            /**
             * Ishome
             * @default false
             */
            isHome?: boolean;
            /** Note */
            note?: string | null;
            /**
             * Id
             * Format: uuid
             * @description A retry with the same id creates no duplicate.
             */
            id?: string;
        };
        /**
         * ApiaryResponse
         * @description An apiary with the outlook for its position.
         */
        ApiaryResponse: {
            /** Cellid */
            cellId: string;
            /**
             * Today
             * Format: date
             */
            today: string;
            /** Gts */
            gts: number | null;
            /** Observedthrough */
            observedThrough: string | null;
            /** Isstale */
            isStale: boolean;
            /**
             * Daysaheadofnormal
             * @description Negative when behind.
             */
            daysAheadOfNormal: number | null;
            /**
             * Ishilly
             * @description Whether an elevation improves the bloom dates.
             */
            isHilly: boolean;
            /** Forecast */
            forecast: components["schemas"]["ForecastDay"][];
            /** Plants */
            plants: components["schemas"]["PlantOutlook"][];
            nextBloomPlantId: components["schemas"]["PlantId"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Name */
            name: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Elevationm */
            elevationM: number | null;
            /** Ishome */
            isHome: boolean;
            /** Note */
            note: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * ApiaryUpdate
         * @description Omitted fields keep their values, except that a move clears an omitted elevation.
         */
        ApiaryUpdate: {
            /** Name */
            name: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Elevationm */
            elevationM?: number | null;
            /**
             * Ishome
             * @default false
             */
            isHome?: boolean;
            /** Note */
            note?: string | null;
        };
        /** AuthResponse */
        AuthResponse: {
            /** Accesstoken */
            accessToken: string;
            user: components["schemas"]["UserResponse"];
        };
        /** BloomLayer */
        BloomLayer: {
            /**
             * Today
             * Format: date
             */
            today: string;
            /**
             * Daysuntilbloom
             * @description In the order of the cell table. Negative when flowering has started.
             */
            daysUntilBloom: (number | null)[];
        };
        /** BloomRecordResponse */
        BloomRecordResponse: {
            plantId: components["schemas"]["PlantId"];
            /** Season */
            season: number;
            /**
             * Date
             * Format: date
             */
            date: string;
        };
        /** BloomRecordUpdate */
        BloomRecordUpdate: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Isconfirmed
             * @description Accepts a date far from the estimate.
             * @default false
             */
            isConfirmed?: boolean;
        };
        /**
         * BloomWindow
         * @description The start of flowering. About 80% of real dates lie between the earliest and the latest.
         */
        BloomWindow: {
            /**
             * Earliestdate
             * Format: date
             */
            earliestDate: string;
            /**
             * Expecteddate
             * Format: date
             */
            expectedDate: string;
            /**
             * Latestdate
             * Format: date
             */
            latestDate: string;
        };
        /**
         * Channel
         * @enum {string}
         */
        Channel: "push" | "email" | "inapp";
        /** ChatMessageResponse */
        ChatMessageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["ChatRole"];
            /** Text */
            text: string;
            /** Isreported */
            isReported: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * ChatRole
         * @enum {string}
         */
        ChatRole: "user" | "assistant";
        /** ConversationResponse */
        ConversationResponse: {
            /** Isavailable */
            isAvailable: boolean;
            /** Remainingquestioncount */
            remainingQuestionCount: number;
            /**
             * Messages
             * @description Oldest first.
             */
            messages: components["schemas"]["ChatMessageResponse"][];
        };
        /**
         * Country
         * @enum {string}
         */
        Country: "DE" | "AT" | "CH";
        /** Delivery */
        Delivery: {
            channel: components["schemas"]["Channel"];
            status: components["schemas"]["DeliveryStatus"];
        };
        /**
         * DeliveryStatus
         * @enum {string}
         */
        DeliveryStatus: "queued" | "sent" | "failed";
        /**
         * DevicePlatform
         * @enum {string}
         */
        DevicePlatform: "ios" | "android";
        /** DeviceRegistration */
        DeviceRegistration: {
            platform: components["schemas"]["DevicePlatform"];
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** FeedbackRequest */
        FeedbackRequest: {
            /** Text */
            text: string;
            /** Appversion */
            appVersion: string;
        };
        /** ForecastDay */
        ForecastDay: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Gts */
            gts: number | null;
            /** Minimumtemperaturec */
            minimumTemperatureC: number | null;
        };
        /** ForgotPasswordRequest */
        ForgotPasswordRequest: {
            /** Email */
            email: string;
        };
        /** Grid */
        Grid: {
            /**
             * Date
             * Format: date
             */
            date: string;
            observedThrough: components["schemas"]["ObservedThrough"];
            /** Cells */
            cells: components["schemas"]["GridCellValue"][];
        };
        /** GridCellValue */
        GridCellValue: {
            /** Cellid */
            cellId: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Gts */
            gts: number | null;
            kind: components["schemas"]["GtsKind"];
        };
        /** GridDay */
        GridDay: {
            /**
             * Date
             * Format: date
             */
            date: string;
            kind: components["schemas"]["GtsKind"];
            /** Gts */
            gts: (number | null)[];
        };
        /** GridHistory */
        GridHistory: {
            /** Days */
            days: components["schemas"]["GridDay"][];
        };
        /** GridOutlook */
        GridOutlook: {
            /**
             * Today
             * Format: date
             */
            today: string;
            observedThrough: components["schemas"]["ObservedThrough"];
            /** Isstale */
            isStale: boolean;
            /** Attribution */
            attribution: components["schemas"]["WeatherSource"][];
            /** Days */
            days: components["schemas"]["GridDay"][];
        };
        /**
         * GtsKind
         * @enum {string}
         */
        GtsKind: "observed" | "forecast";
        /** HealthResponse */
        HealthResponse: {
            /**
             * Today
             * Format: date
             */
            today: string;
            /** Observedthrough */
            observedThrough: {
                [key: string]: string | null;
            };
            /** Stalecountries */
            staleCountries: components["schemas"]["Country"][];
            /** Isstale */
            isStale: boolean;
            /** Publishedat */
            publishedAt: string | null;
            /** Feedsupdatedat */
            feedsUpdatedAt: {
                [key: string]: string;
            };
        };
        /**
         * Imprint
         * @description A field is null when the operator has not configured it.
         */
        Imprint: {
            /** Name */
            name: string | null;
            /** Address */
            address: string | null;
            /** Email */
            email: string | null;
        };
        /** InboxItem */
        InboxItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /**
             * Apiaryid
             * Format: uuid
             */
            apiaryId: string;
            plantId: components["schemas"]["PlantId"];
            kind: components["schemas"]["AlertKind"];
            /** Gts */
            gts: number | null;
            /** Title */
            title: string;
            /** Body */
            body: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Readat */
            readAt: string | null;
            /** Deliveries */
            deliveries: components["schemas"]["Delivery"][];
        };
        /** InboxPage */
        InboxPage: {
            /** Items */
            items: components["schemas"]["InboxItem"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Unreadcount */
            unreadCount: number;
        };
        /**
         * Locale
         * @enum {string}
         */
        Locale: "de" | "en";
        /** LoginRequest */
        LoginRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** NormalBand */
        NormalBand: {
            /** Minimumgts */
            minimumGts: (number | null)[];
            /** Meangts */
            meanGts: (number | null)[];
            /** Maximumgts */
            maximumGts: (number | null)[];
        };
        /** NormalLayer */
        NormalLayer: {
            /**
             * Today
             * Format: date
             */
            today: string;
            /** Days */
            days: components["schemas"]["NormalLayerDay"][];
        };
        /** NormalLayerDay */
        NormalLayerDay: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Daysahead
             * @description In the order of the cell table.
             */
            daysAhead: (number | null)[];
        };
        /** ObservedThrough */
        ObservedThrough: {
            /** De */
            DE: string | null;
            /** At */
            AT: string | null;
            /** Ch */
            CH: string | null;
        };
        /** PendingPush */
        PendingPush: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Body */
            body: string;
            /**
             * Apiaryid
             * Format: uuid
             */
            apiaryId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * PlantId
         * @enum {string}
         */
        PlantId: "hazel" | "goat_willow" | "blackthorn" | "dandelion" | "norway_maple" | "cherry" | "rapeseed" | "apple" | "horse_chestnut" | "hawthorn" | "black_locust" | "linden" | "sweet_chestnut" | "sunflower";
        /** PlantOutlook */
        PlantOutlook: {
            plantId: components["schemas"]["PlantId"];
            /** Thresholdc */
            thresholdC: number;
            /**
             * Thresholdstatus
             * @description `expected` is within 7 days.
             * @enum {string}
             */
            thresholdStatus: "reached" | "expected" | "later";
            /** Thresholddate */
            thresholdDate: string | null;
            bloomWindow: components["schemas"]["BloomWindow"] | null;
            /**
             * Bloomsource
             * @enum {string}
             */
            bloomSource: "estimate" | "calibrated" | "record";
        };
        /** QuestionRequest */
        QuestionRequest: {
            /** Question */
            question: string;
        };
        /** RegistrationRequest */
        RegistrationRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
            /** @default de */
            locale?: components["schemas"]["Locale"];
        };
        /** ResetPasswordRequest */
        ResetPasswordRequest: {
            /** Email */
            email: string;
            /** Code */
            code: string;
            /** Password */
            password: string;
        };
        /** SeasonCurve */
        SeasonCurve: {
            /** Dailygts */
            dailyGts: (number | null)[];
        };
        /** SiteOutlook */
        SiteOutlook: {
            /** Cellid */
            cellId: string;
            /**
             * Today
             * Format: date
             */
            today: string;
            /** Gts */
            gts: number | null;
            /** Observedthrough */
            observedThrough: string | null;
            /** Isstale */
            isStale: boolean;
            /**
             * Daysaheadofnormal
             * @description Negative when behind.
             */
            daysAheadOfNormal: number | null;
            /**
             * Ishilly
             * @description Whether an elevation improves the bloom dates.
             */
            isHilly: boolean;
            /** Forecast */
            forecast: components["schemas"]["ForecastDay"][];
            /** Plants */
            plants: components["schemas"]["PlantOutlook"][];
            nextBloomPlantId: components["schemas"]["PlantId"] | null;
        };
        /** UserResponse */
        UserResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Emailverified */
            emailVerified: boolean;
            /** Isdemo */
            isDemo: boolean;
            locale: components["schemas"]["Locale"];
            defaultChannel: components["schemas"]["Channel"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** VerificationRequest */
        VerificationRequest: {
            /** Code */
            code: string;
        };
        /**
         * WeatherSource
         * @enum {string}
         */
        WeatherSource: "dwd" | "geosphere" | "meteoswiss" | "sample" | "replay";
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type AccountExport = components['schemas']['AccountExport'];
export type AccountUpdate = components['schemas']['AccountUpdate'];
export type AlertKind = components['schemas']['AlertKind'];
export type AlertRuleResponse = components['schemas']['AlertRuleResponse'];
export type AlertRuleUpdate = components['schemas']['AlertRuleUpdate'];
export type AnswerReportRequest = components['schemas']['AnswerReportRequest'];
export type AnswerResponse = components['schemas']['AnswerResponse'];
export type ApiaryCreate = components['schemas']['ApiaryCreate'];
export type ApiaryResponse = components['schemas']['ApiaryResponse'];
export type ApiaryUpdate = components['schemas']['ApiaryUpdate'];
export type AuthResponse = components['schemas']['AuthResponse'];
export type BloomLayer = components['schemas']['BloomLayer'];
export type BloomRecordResponse = components['schemas']['BloomRecordResponse'];
export type BloomRecordUpdate = components['schemas']['BloomRecordUpdate'];
export type BloomWindow = components['schemas']['BloomWindow'];
export type Channel = components['schemas']['Channel'];
export type ChatMessageResponse = components['schemas']['ChatMessageResponse'];
export type ChatRole = components['schemas']['ChatRole'];
export type ConversationResponse = components['schemas']['ConversationResponse'];
export type Country = components['schemas']['Country'];
export type Delivery = components['schemas']['Delivery'];
export type DeliveryStatus = components['schemas']['DeliveryStatus'];
export type DevicePlatform = components['schemas']['DevicePlatform'];
export type DeviceRegistration = components['schemas']['DeviceRegistration'];
export type ErrorResponse = components['schemas']['ErrorResponse'];
export type FeedbackRequest = components['schemas']['FeedbackRequest'];
export type ForecastDay = components['schemas']['ForecastDay'];
export type ForgotPasswordRequest = components['schemas']['ForgotPasswordRequest'];
export type Grid = components['schemas']['Grid'];
export type GridCellValue = components['schemas']['GridCellValue'];
export type GridDay = components['schemas']['GridDay'];
export type GridHistory = components['schemas']['GridHistory'];
export type GridOutlook = components['schemas']['GridOutlook'];
export type GtsKind = components['schemas']['GtsKind'];
export type HealthResponse = components['schemas']['HealthResponse'];
export type Imprint = components['schemas']['Imprint'];
export type InboxItem = components['schemas']['InboxItem'];
export type InboxPage = components['schemas']['InboxPage'];
export type Locale = components['schemas']['Locale'];
export type LoginRequest = components['schemas']['LoginRequest'];
export type NormalBand = components['schemas']['NormalBand'];
export type NormalLayer = components['schemas']['NormalLayer'];
export type NormalLayerDay = components['schemas']['NormalLayerDay'];
export type ObservedThrough = components['schemas']['ObservedThrough'];
export type PendingPush = components['schemas']['PendingPush'];
export type PlantId = components['schemas']['PlantId'];
export type PlantOutlook = components['schemas']['PlantOutlook'];
export type QuestionRequest = components['schemas']['QuestionRequest'];
export type RegistrationRequest = components['schemas']['RegistrationRequest'];
export type ResetPasswordRequest = components['schemas']['ResetPasswordRequest'];
export type SeasonCurve = components['schemas']['SeasonCurve'];
export type SiteOutlook = components['schemas']['SiteOutlook'];
export type UserResponse = components['schemas']['UserResponse'];
export type VerificationRequest = components['schemas']['VerificationRequest'];
export type WeatherSource = components['schemas']['WeatherSource'];
export type $defs = Record<string, never>;
export interface operations {
    get_grid: {
        parameters: {
            query?: {
                date?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Grid"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_grid_outlook: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GridOutlook"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_grid_history: {
        parameters: {
            query: {
                start: string;
                dayCount?: number;
                stepDays?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GridHistory"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_season_curve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                year: number;
                cellId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SeasonCurve"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_normal_band: {
        parameters: {
            query?: {
                season?: number | null;
            };
            header?: never;
            path: {
                cellId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NormalBand"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_cell_plants: {
        parameters: {
            query?: {
                date?: string | null;
                elevationM?: number | null;
            };
            header?: never;
            path: {
                cellId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlantOutlook"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_cell_outlook: {
        parameters: {
            query?: {
                elevationM?: number | null;
            };
            header?: never;
            path: {
                cellId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SiteOutlook"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_bloom_layer: {
        parameters: {
            query: {
                plantId: components["schemas"]["PlantId"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BloomLayer"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_normal_layer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NormalLayer"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistrationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    log_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerificationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resend_verification_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_password_reset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ForgotPasswordRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reset_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetPasswordRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    log_in_to_demo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_apiaries: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiaryResponse"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_apiary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApiaryCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiaryResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_apiary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                apiaryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiaryResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_apiary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                apiaryId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApiaryUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiaryResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_apiary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                apiaryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_bloom_records: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                apiaryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BloomRecordResponse"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_bloom_record: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                apiaryId: string;
                plantId: components["schemas"]["PlantId"];
                season: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BloomRecordUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BloomRecordResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_bloom_record: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                apiaryId: string;
                plantId: components["schemas"]["PlantId"];
                season: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_alert_rules: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertRuleResponse"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    put_alert_rules: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AlertRuleUpdate"][];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertRuleResponse"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_inbox: {
        parameters: {
            query?: {
                cursor?: string | null;
                locale?: components["schemas"]["Locale"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InboxPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_inbox_read: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_inbox_item_read: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notificationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    put_device: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceRegistration"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_device: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_pending_pushes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PendingPush"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acknowledge_pending_push: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
                pushId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    stream_events: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_conversation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    ask_question: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuestionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnswerResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_conversation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    report_answer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                messageId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnswerReportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_feedback: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FeedbackRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountExport"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_imprint: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Imprint"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
