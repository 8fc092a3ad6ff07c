package homebasis.accounts

import homebasis.database.Database
import homebasis.database.getUuid
import homebasis.database.selectFirst
import homebasis.database.selectList
import org.jdbi.v3.core.Handle
import org.jdbi.v3.core.statement.StatementException
import org.postgresql.util.PSQLState
import java.sql.ResultSet
import java.sql.SQLException
import java.util.UUID

class User(val id: UUID, val email: String, val passwordHash: String)

fun Handle.findUser(id: UUID): User? = selectFirst("SELECT * FROM users WHERE id = ?", id) { toUser() }

fun Handle.findUser(email: String): User? = selectFirst("SELECT * FROM users WHERE email = ?", email) { toUser() }

/** Null when the address already has an account. */
fun Handle.createUser(email: String, passwordHash: String): User? = selectFirst(
    "INSERT INTO users (id, email, password_hash) VALUES (?, ?, ?) ON CONFLICT (email) DO NOTHING RETURNING *",
    UUID.randomUUID(),
    email,
    passwordHash,
) { toUser() }

/** Also revokes the user's pending verifications, such as an email change requested with a stolen password. */
fun Handle.setPassword(userId: UUID, passwordHash: String) {
    execute("UPDATE users SET password_hash = ? WHERE id = ?", passwordHash, userId)
    execute("DELETE FROM mail_verifications WHERE user_id = ?", userId)
}

/**
 * Also revokes the verifications mailed to the old address. Returns false if another account has [email], in which
 * case the transaction must be rolled back.
 */
fun Handle.setEmail(userId: UUID, email: String): Boolean {
    try {
        execute("UPDATE users SET email = ? WHERE id = ?", email, userId)
    } catch (exception: StatementException) {
        if ((exception.cause as? SQLException)?.sqlState == PSQLState.UNIQUE_VIOLATION.state) return false
        throw exception
    }
    execute("DELETE FROM mail_verifications WHERE user_id = ?", userId)
    return true
}

/**
 * Every write to an account's rows or files holds this lock until it commits. So revisions commit in order, limits are
 * exact, and nothing is written for an account that is being deleted.
 */
fun Handle.lockUser(id: UUID): User? =
    selectFirst("SELECT * FROM users WHERE id = ? FOR NO KEY UPDATE", id) { toUser() }

/** Takes the [lockUser] locks that are free, without waiting for the others. Returns the ids that it locked. */
fun Handle.tryLockUsers(ids: Collection<UUID>): Set<UUID> {
    val sql = "SELECT id FROM users WHERE id = ANY(?::uuid[]) FOR NO KEY UPDATE SKIP LOCKED"
    return selectList(sql, ids.toTypedArray()) { getUuid("id") }.toSet()
}

fun <T> Database.withAccountLock(userId: UUID, block: (Handle) -> T): T = inTransaction { handle ->
    handle.lockUser(userId) ?: throw UnauthorizedException()
    block(handle)
}

private fun ResultSet.toUser(): User = User(getUuid("id"), getString("email"), getString("password_hash"))
