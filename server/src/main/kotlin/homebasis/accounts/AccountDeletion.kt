package homebasis.accounts

import homebasis.database.Database
import homebasis.database.getUuid
import homebasis.database.rows
import homebasis.files.FileStore
import io.micronaut.http.HttpStatus
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Delete
import io.micronaut.http.annotation.RequestAttribute
import io.micronaut.http.annotation.Status
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn
import jakarta.inject.Singleton
import java.util.UUID

@Controller("/account")
@ExecuteOn(TaskExecutors.BLOCKING)
class AccountDeletionController(private val deletion: AccountDeletion) {
    @Delete
    @Status(HttpStatus.NO_CONTENT)
    fun delete(@RequestAttribute(CALLER) caller: Caller) = deletion.delete(caller.userId)
}

@Singleton
class AccountDeletion(private val database: Database, private val files: FileStore) {
    /** The rows go in the transaction that lists the account as deleted. Every table cascades from `users`. */
    fun delete(userId: UUID) {
        database.transaction { sql ->
            val user = sql.lockUser(userId) ?: return@transaction
            sql.execute("INSERT INTO deleted_accounts VALUES (?) ON CONFLICT DO NOTHING", userId)
            sql.execute("DELETE FROM mail_proofs WHERE email = ?", user.email)
            sql.execute("DELETE FROM users WHERE id = ?", userId)
        }
        files.removeAllOf(userId)
    }

    /** Removes whatever a crash left of the listed accounts, or a restored backup brought back. */
    fun finishAll() {
        val owners = files.owners().toTypedArray()
        database.connect { sql ->
            sql.rows(
                """
                SELECT user_id FROM deleted_accounts
                WHERE user_id IN (SELECT id FROM users UNION ALL SELECT unnest(?::uuid[]))
                """,
                owners,
            ) { getUuid("user_id") }
        }.forEach(::delete)
    }
}
