package homebasis.accounts

import homebasis.database.Database
import homebasis.database.getUuid
import homebasis.database.hasRows
import homebasis.database.selectList
import homebasis.database.shortenNetworkTimeout
import homebasis.http.ApiException
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.util.UUID

private const val IS_EXPIRED = "refreshed_at < now() - interval '2 years'"

class Tokens(val userId: UUID, val email: String, val accessToken: String, val refreshToken: String)

class UnauthorizedException : ApiException(HttpStatus.UNAUTHORIZED, "unauthorized", "Sign in to continue.")

private class SessionEndedException :
    ApiException(HttpStatus.UNAUTHORIZED, "session_ended", "You have been signed out. Sign in again.")

private class UnknownUserException :
    ApiException(HttpStatus.UNAUTHORIZED, "unknown_user", "The server does not know this account.")

@Singleton
class Sessions(private val database: Database, private val signer: TokenSigner) {
    /** Returns null if the account was deleted or its password changed after [user] was read. */
    fun startSession(handle: Handle, user: User): Tokens? {
        val caller = Caller(user.id, UUID.randomUUID())
        val insertedCount = handle.execute(
            """
            INSERT INTO sessions (id, user_id, generation)
            SELECT ?, id, 0 FROM users WHERE id = ? AND password_hash = ? FOR SHARE
            """,
            caller.sessionId,
            user.id,
            user.passwordHash,
        )
        return if (insertedCount == 1) issueTokens(user, RefreshClaim(caller, 0)) else null
    }

    /** Returns those of [callers] whose session exists. */
    fun filterSignedIn(callers: List<Caller>): List<Caller> = database.withHandle { handle ->
        handle.shortenNetworkTimeout()
        val sql = "SELECT user_id, id FROM sessions WHERE id = ANY(?::uuid[])"
        val sessionIds = callers.map(Caller::sessionId).toTypedArray()
        val signedIn = handle.selectList(sql, sessionIds) { Caller(getUuid("user_id"), getUuid("id")) }.toSet()
        callers.filter { it in signedIn }
    }

    fun refreshSession(refreshToken: String): Tokens = database.withHandle { handle ->
        val claim = signer.verifyRefreshToken(refreshToken) ?: throw createInvalidTokenException(handle, refreshToken)
        val user = handle.findUser(claim.caller.userId) ?: throw createMissingUserException(handle, claim.caller.userId)
        // The current token increments the generation. The previous token sets the generation that is already stored.
        val nextClaim = claim.copy(generation = claim.generation + 1)
        val updatedCount = handle.execute(
            """
            UPDATE sessions SET generation = ?, refreshed_at = now()
            WHERE id = ? AND generation <= ? AND NOT $IS_EXPIRED
            """,
            nextClaim.generation,
            claim.caller.sessionId,
            nextClaim.generation,
        )
        if (updatedCount == 0) {
            endSession(handle, claim.caller)
            throw SessionEndedException()
        }
        issueTokens(user, nextClaim)
    }

    fun endSession(refreshToken: String) {
        val claim = signer.verifyRefreshToken(refreshToken) ?: return
        database.withHandle { endSession(it, claim.caller) }
    }

    fun endAllSessions(handle: Handle, userId: UUID) {
        handle.execute("DELETE FROM sessions WHERE user_id = ?", userId)
    }

    fun endOtherSessions(handle: Handle, caller: Caller) {
        handle.execute("DELETE FROM sessions WHERE user_id = ? AND id <> ?", caller.userId, caller.sessionId)
    }

    fun removeExpired() {
        database.withHandle { it.execute("DELETE FROM sessions WHERE $IS_EXPIRED") }
    }

    private fun endSession(handle: Handle, caller: Caller) {
        handle.execute("DELETE FROM sessions WHERE id = ?", caller.sessionId)
    }

    private fun issueTokens(user: User, claim: RefreshClaim): Tokens =
        Tokens(user.id, user.email, signer.signAccessToken(claim.caller), signer.signRefreshToken(claim))

    /** A device deletes its data only on `account_deleted`. `unknown_user` can result from a restored backup. */
    private fun createMissingUserException(handle: Handle, userId: UUID): ApiException =
        if (isDeletedAccount(handle, userId)) {
            ApiException(HttpStatus.UNAUTHORIZED, "account_deleted", "This account has been deleted.")
        } else {
            UnknownUserException()
        }

    /**
     * A server rebuilt with an empty database and a new JWT_SECRET can verify no token. Devices then hold the only copy
     * of their records, and offer to export it only on `unknown_user`.
     */
    private fun createInvalidTokenException(handle: Handle, refreshToken: String): ApiException {
        val userId = signer.parseUnverifiedUserId(refreshToken) ?: return SessionEndedException()
        val isKnownUser = handle.findUser(userId) != null || isDeletedAccount(handle, userId)
        return if (isKnownUser) SessionEndedException() else UnknownUserException()
    }

    private fun isDeletedAccount(handle: Handle, userId: UUID): Boolean =
        handle.hasRows("SELECT 1 FROM deleted_accounts WHERE user_id = ?", userId)
}
