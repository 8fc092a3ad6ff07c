package homebasis.accounts

import homebasis.database.Database
import homebasis.database.getUuid
import homebasis.database.row
import org.jdbi.v3.core.Handle
import java.sql.ResultSet
import java.util.UUID

class User(val id: UUID, val email: String, val passwordHash: String)

fun Handle.findUser(id: UUID): User? = row("SELECT * FROM users WHERE id = ?", id) { toUser() }

fun Handle.findUser(email: String): User? = row("SELECT * FROM users WHERE email = ?", email) { toUser() }

/** Null when the address already has an account. */
fun Handle.createUser(email: String, passwordHash: String): User? = row(
    "INSERT INTO users (id, email, password_hash) VALUES (?, ?, ?) ON CONFLICT (email) DO NOTHING RETURNING *",
    UUID.randomUUID(),
    email,
    passwordHash,
) { toUser() }

/** Also ends the codes still in the user's mailboxes, such as one for a change of address that a thief began. */
fun Handle.setPassword(userId: UUID, passwordHash: String) {
    execute("UPDATE users SET password_hash = ? WHERE id = ?", passwordHash, userId)
    execute("DELETE FROM mail_proofs WHERE user_id = ?", userId)
}

/** Also ends the codes that went to the old address. */
fun Handle.setEmail(userId: UUID, email: String) {
    execute("UPDATE users SET email = ? WHERE id = ?", email, userId)
    execute("DELETE FROM mail_proofs WHERE user_id = ?", userId)
}

/**
 * Every write to an account's rows or files holds this lock until it commits. So revisions commit in order, limits are
 * exact, and nothing is written for an account that is being deleted.
 */
fun Handle.lockUser(id: UUID): User? = row("SELECT * FROM users WHERE id = ? FOR NO KEY UPDATE", id) { toUser() }

fun <T> Database.writeAccount(userId: UUID, work: (Handle) -> T): T = transaction { sql ->
    sql.lockUser(userId) ?: throw unauthorized()
    work(sql)
}

private fun ResultSet.toUser(): User = User(getUuid("id"), getString("email"), getString("password_hash"))
