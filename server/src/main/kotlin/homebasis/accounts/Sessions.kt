package homebasis.accounts

import homebasis.database.Database
import homebasis.database.finds
import homebasis.http.Refusal
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.util.UUID

private const val EXPIRED = "refreshed_at < now() - interval '2 years'"

class Tokens(val userId: UUID, val email: String, val accessToken: String, val refreshToken: String)

fun unauthorized(): Refusal = Refusal(HttpStatus.UNAUTHORIZED, "unauthorized", "Sign in to continue.")

@Singleton
class Sessions(private val database: Database, private val signer: TokenSigner) {
    /** Null if the account was deleted or its password changed since [user] was read: no sign-in outruns a reset. */
    fun start(sql: Handle, user: User): Tokens? {
        val caller = Caller(user.id, UUID.randomUUID())
        val started = sql.execute(
            """
            INSERT INTO sessions (id, user_id, generation)
            SELECT ?, id, 0 FROM users WHERE id = ? AND password_hash = ? FOR SHARE
            """,
            caller.sessionId,
            user.id,
            user.passwordHash,
        )
        return if (started == 1) tokens(user, RefreshClaim(caller, 0)) else null
    }

    fun exists(caller: Caller): Boolean = database.connect {
        it.finds("SELECT 1 FROM sessions WHERE id = ? AND user_id = ?", caller.sessionId, caller.userId)
    }

    fun refresh(refreshToken: String): Tokens = database.connect { sql ->
        val claim = signer.readRefreshToken(refreshToken) ?: throw sessionEnded()
        val user = sql.findUser(claim.caller.userId) ?: throw accountGone(sql, claim.caller.userId)
        // The current token moves the session on by one. The previous token asks for the generation it already has.
        val next = claim.copy(generation = claim.generation + 1)
        val rotated = sql.execute(
            "UPDATE sessions SET generation = ?, refreshed_at = now() WHERE id = ? AND generation <= ? AND NOT $EXPIRED",
            next.generation,
            claim.caller.sessionId,
            next.generation,
        )
        if (rotated == 0) {
            end(sql, claim.caller)
            throw sessionEnded()
        }
        tokens(user, next)
    }

    fun end(refreshToken: String) {
        val claim = signer.readRefreshToken(refreshToken) ?: return
        database.connect { end(it, claim.caller) }
    }

    fun endAll(sql: Handle, userId: UUID) {
        sql.execute("DELETE FROM sessions WHERE user_id = ?", userId)
    }

    fun endOthers(sql: Handle, caller: Caller) {
        sql.execute("DELETE FROM sessions WHERE user_id = ? AND id <> ?", caller.userId, caller.sessionId)
    }

    fun removeExpired() {
        database.connect { it.execute("DELETE FROM sessions WHERE $EXPIRED") }
    }

    private fun end(sql: Handle, caller: Caller) {
        sql.execute("DELETE FROM sessions WHERE id = ?", caller.sessionId)
    }

    private fun tokens(user: User, claim: RefreshClaim): Tokens =
        Tokens(user.id, user.email, signer.accessToken(claim.caller), signer.refreshToken(claim))

    private fun sessionEnded(): Refusal =
        Refusal(HttpStatus.UNAUTHORIZED, "session_ended", "You have been signed out. Sign in again.")

    /** A device wipes its copy on `account_deleted` only. An unknown user may mean a restored backup. */
    private fun accountGone(sql: Handle, userId: UUID): Refusal =
        if (sql.finds("SELECT 1 FROM deleted_accounts WHERE user_id = ?", userId)) {
            Refusal(HttpStatus.UNAUTHORIZED, "account_deleted", "This account has been deleted.")
        } else {
            Refusal(HttpStatus.UNAUTHORIZED, "unknown_user", "The server does not know this account.")
        }
}
