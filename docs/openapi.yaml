openapi: 3.1.0
info:
  title: Home Cost Basis Tracker
  version: 1.0.0
  description: Accounts, synced rows and files. api.md has the rules and the limits.
security:
  - accessToken: []

paths:
  /health:
    get:
      summary: Check that the server can reach PostgreSQL
      security: []
      responses:
        '200':
          description: Healthy
          content:
            application/json:
              schema: { type: object, required: [status], properties: { status: { const: ok } } }
        5XX: { $ref: '#/components/responses/ServerError' }
    head:
      summary: The same check, with no body
      security: []
      responses:
        '200': { description: Healthy }
        5XX: { description: Unhealthy }

  /auth/sign-up:
    post:
      summary: Mail a code and a link that confirm a new account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '202': { $ref: '#/components/responses/MailSent' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/sign-up/confirm:
    post:
      summary: Create the account and sign in
      description: The password must be that of one of the address's sign-up requests.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Proof'
              required: [password]
              properties:
                password: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        '403': { $ref: '#/components/responses/WrongPassword' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/sign-in:
    post:
      summary: Sign in with a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        '401': { $ref: '#/components/responses/WrongCredentials' }
        '403': { $ref: '#/components/responses/Unconfirmed' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/magic-link:
    post:
      summary: Mail a code and a link that sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '202': { $ref: '#/components/responses/MailSent' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/magic-link/confirm:
    post:
      summary: Sign in with a mailed code or link
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Proof'
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/password-reset:
    post:
      summary: Mail a code and a link that reset the password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '202': { $ref: '#/components/responses/MailSent' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/password-reset/confirm:
    post:
      summary: Set a new password, end every session, and sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Proof'
              required: [password]
              properties:
                password: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/refresh:
    post:
      summary: Rotate the refresh token, and issue an access token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        '401': { $ref: '#/components/responses/RefreshRefused' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/sign-out:
    post:
      summary: End a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string }
      responses:
        '204': { description: The session no longer exists }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /account:
    get:
      summary: List the properties and read the settings
      responses:
        '200': { $ref: '#/components/responses/Overview' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
    delete:
      summary: Delete the account, with every row and file
      responses:
        '204': { description: Deleted }
        '401': { $ref: '#/components/responses/Unauthorized' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /account/settings:
    put:
      summary: Upsert the settings row. The later version wins
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [row]
              properties:
                row: { $ref: '#/components/schemas/Settings' }
      responses:
        '200': { $ref: '#/components/responses/Overview' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /account/password:
    post:
      summary: Change the password, end the other sessions, and notify the address
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { type: string }
                newPassword: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '204': { description: Changed }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/WrongPassword' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /account/email:
    post:
      summary: Mail a code and a link that confirm a new address
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [newEmail, password]
              properties:
                newEmail: { $ref: '#/components/schemas/Email' }
                password: { type: string }
      responses:
        '202': { $ref: '#/components/responses/MailSent' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/WrongPassword' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /account/email/confirm:
    post:
      summary: Change the account's address, and notify the old one
      description: The access token must belong to the account that requested the change.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Proof'
      responses:
        '204': { description: Changed }
        '401': { $ref: '#/components/responses/Unauthorized' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /account/sign-out-others:
    post:
      summary: End every session except the caller's
      responses:
        '204': { description: Ended }
        '401': { $ref: '#/components/responses/Unauthorized' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /properties/{id}/records:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      summary: Read the rows changed since a cursor, tombstones included
      parameters:
        - { name: cursor, in: query, schema: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/Records' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/UnknownProperty' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
    put:
      summary: Upsert or soft-delete rows in one transaction, then respond as GET does
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [changes]
              properties:
                cursor: { type: [string, 'null'] }
                changes: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/Change' } }
      responses:
        '200': { $ref: '#/components/responses/Records' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/UnknownProperty' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /documents/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      summary: Upload the file of a document whose row is already stored
      requestBody:
        required: true
        content: { application/octet-stream: {} }
      responses:
        '204': { description: The file is on durable storage }
        '400': { $ref: '#/components/responses/FileMismatch' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/UnknownDocument' }
        '410': { $ref: '#/components/responses/DocumentDeleted' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
    get:
      summary: Download a document's file
      responses:
        '200':
          description: The file
          content: { image/jpeg: {}, image/png: {}, application/pdf: {} }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/UnknownDocument' }
        '410': { $ref: '#/components/responses/DocumentDeleted' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
    delete:
      summary: Delete a document and its file, irreversibly
      responses:
        '204': { description: Deleted }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/UnknownDocument' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }

  responses:
    MailSent:
      description: One mail was sent, whether or not the address has an account
    Tokens:
      description: A session's tokens
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [userId, email, accessToken, refreshToken]
            properties:
              userId: { $ref: '#/components/schemas/Id' }
              email: { $ref: '#/components/schemas/Email' }
              accessToken: { type: string }
              refreshToken: { type: string }
    Overview:
      description: The account's settings, and the latest cursor of each property
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [userId, email, serverTime, settings, properties]
            properties:
              userId: { $ref: '#/components/schemas/Id' }
              email: { $ref: '#/components/schemas/Email' }
              serverTime: { type: string, format: date-time }
              settings: { anyOf: [{ $ref: '#/components/schemas/Settings' }, { type: 'null' }] }
              properties:
                type: array
                items:
                  type: object
                  additionalProperties: false
                  required: [id, cursor]
                  properties: { id: { $ref: '#/components/schemas/Id' }, cursor: { type: string } }
              accepted: { description: PUT only. The row's changeId, type: array, items: { type: string } }
    Records:
      description: The rows changed since the request's cursor, from one snapshot
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [serverTime, cursor, everything, rows, missingFiles]
            properties:
              serverTime: { type: string, format: date-time }
              cursor: { description: Null if the property's first version was refused, type: [string, 'null'] }
              everything: { description: The request's cursor was missing or unknown, type: boolean }
              rows:
                description: Keyed by table. Tables with no changed rows are omitted
                type: object
                propertyNames: { $ref: '#/components/schemas/Table' }
                additionalProperties: { type: array, items: { $ref: '#/components/schemas/Row' } }
              missingFiles:
                description: The documents whose files the server lacks
                type: array
                items: { $ref: '#/components/schemas/Id' }
              accepted: { description: PUT only. Accepted changeIds, type: array, items: { type: string } }
              refused:
                description: PUT only. The changes that were not stored
                type: array
                items:
                  type: object
                  additionalProperties: false
                  required: [changeId, field, message]
                  properties: { changeId: { type: string }, field: { type: string }, message: { type: string } }
    ClientError:
      description: Invalid input, or a limit was exceeded. A 429 has a Retry-After header
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [invalid, bad_code, too_large, too_many_attempts] } }
    ServerError:
      description: The request can be retried
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [database_unavailable, mail_unavailable, storage_full, server_error] } }
    Unauthorized:
      description: The access token is missing, invalid or expired, or its session has ended
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [unauthorized] } }
    RefreshRefused:
      description: The session or the account no longer exists
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [session_ended, account_deleted, unknown_user] } }
    WrongCredentials:
      description: The address has no account, or the password is wrong
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [wrong_credentials] } }
    Unconfirmed:
      description: The password matches a sign-up request that is not confirmed
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [unconfirmed] } }
    WrongPassword:
      description: The password is wrong
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [wrong_password] } }
    UnknownProperty:
      description: The caller has no such property
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [unknown_property] } }
    UnknownDocument:
      description: The caller has no such document, or its file is not uploaded
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [unknown_document, file_missing] } }
    DocumentDeleted:
      description: The document was deleted
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [document_deleted] } }
    FileMismatch:
      description: The file differs from its row, or the id is invalid
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties: { code: { enum: [file_mismatch, invalid] } }

  schemas:
    Id: { description: In lower case, type: string, format: uuid }
    Email: { description: ASCII only. It is trimmed and converted to lower case, type: string, maxLength: 254 }
    NewPassword: { type: string, minLength: 12, maxLength: 128 }
    Proof:
      description: The token in a mail's link, or the address and the mail's code
      type: object
      properties: { token: { type: string }, email: { $ref: '#/components/schemas/Email' }, code: { type: string } }
      anyOf: [{ required: [token] }, { required: [email, code] }]
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string }
        message: { description: A sentence for the user, type: string }
        field: { description: The path of the invalid field, type: string }
    Table:
      enum: [properties, expenses, adjustments, projects, documents, saleEstimates, conflicts]
    Change:
      type: object
      required: [table, row]
      properties: { table: { $ref: '#/components/schemas/Table' }, row: { $ref: '#/components/schemas/Row' } }
    Settings:
      $ref: '../server/src/main/resources/row-schemas.json#/settings'
    Row:
      description: A row of the named table, or an erased row
      anyOf:
        - $ref: '../server/src/main/resources/row-schemas.json#/properties'
        - $ref: '../server/src/main/resources/row-schemas.json#/expenses'
        - $ref: '../server/src/main/resources/row-schemas.json#/adjustments'
        - $ref: '../server/src/main/resources/row-schemas.json#/projects'
        - $ref: '../server/src/main/resources/row-schemas.json#/documents'
        - $ref: '../server/src/main/resources/row-schemas.json#/saleEstimates'
        - $ref: '../server/src/main/resources/row-schemas.json#/conflicts'
        - $ref: '../server/src/main/resources/row-schemas.json#/erased'
