package homebasis.records

import com.fasterxml.jackson.databind.JsonNode
import homebasis.accounts.withAccountLock
import homebasis.http.buildJsonResponses
import homebasis.http.toJsonObject
import homebasis.support.TestProperty
import homebasis.support.TestRow
import homebasis.support.TestServer
import homebasis.support.buildBatch
import homebasis.support.buildRow
import homebasis.support.cursor
import homebasis.support.generateId
import homebasis.support.getRows
import homebasis.support.getText
import homebasis.support.getTexts
import homebasis.support.mapper
import homebasis.support.runConcurrently
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.collections.shouldHaveSize
import io.kotest.matchers.shouldBe
import java.util.UUID

private const val CONCURRENT_ACCOUNT_COUNT = 12
private const val ROUND_COUNT = 10

private class TestAccount(server: TestServer, propertyRow: TestRow) {
    val user = server.signUp()
    val userId: UUID = UUID.fromString(user.id)
    val property = TestProperty(user.client, propertyRow).apply { saveRows(row) }

    fun getCursor() = property.pullRows().cursor

    fun buildPush(vararg rows: TestRow, cursor: String = getCursor()): Push {
        val propertyId = UUID.fromString(property.row.id)
        val body = mapper.writeValueAsBytes(buildBatch(rows.toList(), cursor)).toJsonObject()
        return Push(PropertyKey(userId, propertyId), Batch(body, propertyId, RowValidator()))
    }
}

/** The accounts use the same property id, so that only the user id separates their rows. */
private fun createAccounts(count: Int, server: TestServer = sharedServer): List<TestAccount> {
    val propertyRow = buildRow("properties")
    return List(count) { TestAccount(server, propertyRow) }
}

/** Returns the response body of each push, or null if the push was skipped. */
private fun pushTogether(vararg pushes: Push): List<JsonNode?> {
    val sync = sharedServer.getBean(PropertySync::class.java)
    val responses = buildJsonResponses { sync.pushTogether(pushes.toList(), it) }
    return pushes.map { push -> responses[push.userId]?.let { mapper.readTree(it.body() as ByteArray) } }
}

class PushGroupTest : FunSpec({
    test("accounts that use the same row id and changeId each store and receive their own version") {
        val (first, second) = createAccounts(2)
        val roof = first.property.buildChild("expenses", "title" to "Roof")
        val deck = roof.withFields("title" to "Deck")

        val responses = pushTogether(first.buildPush(roof), second.buildPush(deck))

        responses.map { it!!["rows"]["expenses"].toList() } shouldBe listOf(listOf(roof.fields), listOf(deck.fields))
        listOf(first, second).map { it.property.listRows("expenses") } shouldBe listOf(listOf(roof), listOf(deck))
    }

    test("a change that another account has stored is not treated as a repeat") {
        val (first, second) = createAccounts(2)
        val expense = first.property.createExpense()

        pushTogether(first.buildPush(expense), second.buildPush(expense))

        second.property.listRows("expenses") shouldBe listOf(expense)
    }

    test("each response starts at its own cursor and ends at its own latest one") {
        val (first, second) = createAccounts(2)
        val earlierCursor = first.getCursor()
        first.property.createExpense()
        second.property.createExpense()
        val project = first.property.buildChild("projects")

        val responses = pushTogether(first.buildPush(project, cursor = earlierCursor), second.buildPush(project))

        responses.map { it!!["rows"].has("expenses") } shouldBe listOf(true, false)
        responses.map { it!!.getText("cursor") } shouldBe listOf(first.getCursor(), second.getCursor())
    }

    test("a conflict is recorded only in its own account") {
        val (first, second) = createAccounts(2)
        val expense = first.property.createExpense()
        first.property.saveRows(expense.createEdit("title" to "Roof"))
        second.property.saveRows(expense)
        val edit = expense.createEdit("title" to "Deck", delaySeconds = 2)

        pushTogether(first.buildPush(edit), second.buildPush(edit))

        first.property.listOpenConflicts() shouldHaveSize 1
        second.property.listOpenConflicts().shouldBeEmpty()
    }

    test("a missing file is reported only to its own account") {
        val (first, second) = createAccounts(2)
        val document = first.property.createDocument()

        val responses = pushTogether(first.buildPush(), second.buildPush())

        responses.map { it!!.getTexts("missingFiles") } shouldBe listOf(listOf(document.id), emptyList())
    }

    test("pushes that remove files are skipped") {
        val (first, second) = createAccounts(2)
        val erasure = first.property.row.createErasure()
        val deletion = second.property.createUploadedDocument().createEdit("deleted" to true)

        pushTogether(first.buildPush(erasure), second.buildPush(deletion)) shouldBe listOf(null, null)
    }

    test("a skipped push is completed by its request") {
        val (account) = createAccounts(1)
        val deletion = account.property.createUploadedDocument().createEdit("deleted" to true)

        val response = account.property.pushRows(deletion, cursor = account.getCursor())

        response.getRows("documents") shouldBe listOf(deletion)
        account.user.listFiles().shouldBeEmpty()
    }

    test("a push whose cursor is nine revisions behind is skipped") {
        val (account) = createAccounts(1)
        val cursor = account.getCursor()
        repeat(9) { account.property.createExpense() }

        pushTogether(account.buildPush(cursor = cursor)) shouldBe listOf(null)
    }

    test("a group's statement that does not return fails its request with a 503") {
        val (account) = createAccounts(1)

        val response = sharedServer.database.inTransaction { handle ->
            // Releases the lock before the pool's default timeout of 60 s would also cause a 503.
            handle.execute("SET LOCAL idle_in_transaction_session_timeout = '30s'")
            handle.execute("LOCK TABLE settings")
            account.user.getAccount()
        }

        response.shouldHaveError(503, "database_unavailable")
    }

    test("a full quota refuses only its own account's change") {
        val (first, second) = createAccounts(2)
        sharedServer.executeSql("UPDATE property_revisions SET row_count = 500000 WHERE user_id = ?", first.userId)
        val expense = first.property.buildChild("expenses")

        val responses = pushTogether(first.buildPush(expense), second.buildPush(expense))

        responses.map { it!!.getTexts("accepted") } shouldBe listOf(emptyList(), listOf(expense.changeId))
    }

    test("a push for a locked account is skipped") {
        val (first, second) = createAccounts(2)
        val expense = first.property.buildChild("expenses")

        val responses = sharedServer.database.withAccountLock(first.userId) {
            pushTogether(first.buildPush(expense), second.buildPush(expense))
        }

        responses.map { it?.getTexts("accepted") } shouldBe listOf(null, listOf(expense.changeId))
        first.property.listRows("expenses").shouldBeEmpty()
    }

    test("a push with an unknown cursor is skipped") {
        val (account) = createAccounts(1)
        pushTogether(account.buildPush(cursor = generateId())) shouldBe listOf(null)
    }

    test("concurrent requests each receive their own account's data") {
        val accounts = createAccounts(CONCURRENT_ACCOUNT_COUNT)
        runConcurrently(accounts.size) { index ->
            val account = accounts[index]
            repeat(ROUND_COUNT) {
                val overview = account.user.getAccount().body
                overview.getText("email") shouldBe account.user.email

                val expense = account.property.buildChild("expenses")
                val response = account.property.pushRows(expense, cursor = overview["properties"][0].getText("cursor"))
                response.getRows("expenses") shouldBe listOf(expense)
            }
        }
    }

    test("a push that causes a database error does not fail concurrent pushes") {
        TestServer().use { server ->
            val accounts = createAccounts(CONCURRENT_ACCOUNT_COUNT, server)
            val cursors = accounts.map(TestAccount::getCursor)
            server.executeSql("ALTER TABLE expenses ADD CHECK (title <> 'Invalid')")

            repeat(ROUND_COUNT) {
                val statuses = runConcurrently(accounts.size) { index ->
                    val property = accounts[index].property
                    val expense = property.buildChild("expenses", "title" to if (index % 2 == 0) "Invalid" else "Roof")
                    property.pushRows(expense, cursor = cursors[index]).status
                }
                statuses shouldBe List(accounts.size) { index -> if (index % 2 == 0) 500 else 200 }
            }
        }
    }
})
